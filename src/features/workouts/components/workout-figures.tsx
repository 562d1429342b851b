import type { ReactNode } from 'react';
import { useSettings } from '@/components/hooks/use-log';
import { Card } from '@/components/ui/card';
import { Stat, StatRow } from '@/components/ui/stats';
import { Text } from '@/components/ui/text';
import { totalsOf } from '@/domain/lifting/workout-totals';
import type { Workout } from '@/domain/lifting/workout.types';
import { formatMinutes } from '@/domain/time/time-format';
import { formatVolume } from '@/domain/units/unit-format';
import { countOf } from '@/lib/numbers';

export function WorkoutFigures({ workout }: { workout: Workout }): ReactNode {
  const { weightUnit } = useSettings();
  const { doneSets, notDoneSets, volumeKg } = totalsOf(workout);
  const seconds = (workout.endedAt - workout.startedAt) / 1000;
  return (
    <Card>
      <StatRow>
        <Stat
          label="Duration"
          value={seconds > 0 ? formatMinutes(seconds) : '—'}
        />
        <Stat label="Sets" value={String(doneSets)} />
        <Stat label="Volume" value={formatVolume(volumeKg, weightUnit)} />
      </StatRow>
      {notDoneSets > 0 && (
        <Text variant="small" tone="quiet">
          {countOf(notDoneSets, 'set')} not done: kept, but not counted.
        </Text>
      )}
    </Card>
  );
}
