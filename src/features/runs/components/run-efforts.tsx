import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactNode } from 'react';
import { useLog } from '@/components/hooks/use-log';
import { useNavigator } from '@/components/navigation/use-navigator';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { describeEffort, DISTANCE_LABELS } from '@/domain/running/run-labels';
import type { Run, StandardDistance } from '@/domain/running/run.types';
import { formatDuration } from '@/domain/time/time-format';
import { formatPace } from '@/domain/units/unit-format';
import { formatWhole } from '@/lib/numbers';
import { rankedEfforts } from '@/state/running.queries';

interface RunEffortsProps {
  run: Run;
  highlight: StandardDistance | undefined;
  onHighlight: (distanceM: StandardDistance | undefined) => void;
}

export function RunEfforts({
  run,
  highlight,
  onHighlight
}: RunEffortsProps): ReactNode {
  const log = useLog();
  const navigation = useNavigator();
  const efforts = useMemo(() => rankedEfforts(log, run), [log, run]);
  if (efforts.length === 0) return null;
  return (
    <Section title="Efforts">
      {efforts.map(({ effort, rank, outOf }) => {
        const { distanceM, seconds } = effort;
        const onRoute = effort.startM !== null;
        const chosen = onRoute && distanceM === highlight;
        return (
          <ListRow
            key={distanceM}
            title={DISTANCE_LABELS[distanceM]}
            titleTone={chosen ? 'accent' : 'ink'}
            detail={`${formatPace(seconds, distanceM, log.settings().distanceUnit)} · ${describeEffort(effort)}`}
            value={formatDuration(seconds)}
            valueDetail={
              rank === null
                ? 'Left out'
                : rank === 1
                  ? 'All-time best'
                  : `No. ${formatWhole(rank)} of ${formatWhole(outOf)}`
            }
            valueDetailTone={rank === 1 ? 'accent' : 'quiet'}
            pressIcon={onRoute ? Route : undefined}
            onPress={() =>
              onRoute
                ? onHighlight(chosen ? undefined : distanceM)
                : navigation.navigate('RunDistance', { distanceM })
            }
          />
        );
      })}
    </Section>
  );
}
