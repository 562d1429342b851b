import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { totalsOf } from '@/domain/lifting/workout-totals';
import { runTitle } from '@/domain/running/run-labels';
import { dayOf, refOf } from '@/domain/time/stamp';
import { formatDay, formatMinutes } from '@/domain/time/time-format';
import {
  formatDistance,
  formatPace,
  formatVolume
} from '@/domain/units/unit-format';
import { countOf } from '@/lib/numbers';
import { isWorkout, type Activity } from '@/state/history.queries';
import { workoutTitle } from '@/state/naming.queries';
import { useLog } from '../hooks/use-log';
import type { Navigator } from '../navigation/use-navigator';
import { ListRow, type ListRowProps } from '../ui/list-row';

export function openActivity(
  navigation: Pick<Navigator, 'navigate'>,
  activity: Activity
): void {
  if (isWorkout(activity))
    navigation.navigate('WorkoutDetail', { workout: refOf(activity) });
  else navigation.navigate('RunDetail', { run: refOf(activity) });
}

export function ActivityRow({
  activity,
  ...row
}: { activity: Activity } & Partial<ListRowProps>): ReactNode {
  const log = useLog();
  const { weightUnit, distanceUnit } = log.settings();
  const date = formatDay(dayOf(activity), 'weekday');
  if (isWorkout(activity)) {
    const { doneSets, volumeKg } = totalsOf(activity);
    return (
      <ListRow
        icon={Dumbbell}
        pressIcon={null}
        title={workoutTitle(log, activity)}
        detail={date}
        value={countOf(doneSets, 'set')}
        valueDetail={
          volumeKg > 0 ? formatVolume(volumeKg, weightUnit) : undefined
        }
        {...row}
      />
    );
  }
  const { durationSec, distanceM } = activity;
  return (
    <ListRow
      icon={Footprints}
      pressIcon={null}
      title={runTitle(activity)}
      detail={`${date} · ${formatMinutes(durationSec)}`}
      value={formatDistance(distanceM, distanceUnit)}
      valueDetail={formatPace(durationSec, distanceM, distanceUnit)}
      {...row}
    />
  );
}
