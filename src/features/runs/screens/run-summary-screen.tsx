import { useMemo, type ReactNode } from 'react';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { DeletedRecord } from '@/components/training/deleted-record';
import { NewBests } from '@/components/training/new-bests';
import { SummaryFooter } from '@/components/training/summary-footer';
import { Screen } from '@/components/ui/screen';
import { secondsAhead } from '@/domain/running/efforts';
import { describeEffort, DISTANCE_LABELS } from '@/domain/running/run-labels';
import { formatDuration } from '@/domain/time/time-format';
import { capitalise } from '@/lib/text';
import { runBestsHeldBy } from '@/state/running.queries';
import { RunReport } from '../components/run-report';

export function RunSummaryScreen({
  navigation,
  route
}: ScreenProps<'RunSummary'>): ReactNode {
  const log = useLog();
  const run = log.runs.find(route.params.run);
  const bests = useMemo(
    () => (run ? runBestsHeldBy(log, run) : []),
    [log, run]
  );
  if (!run) return <DeletedRecord kind="run" />;
  return (
    <Screen
      footer={
        <SummaryFooter
          onEdit={() => navigation.navigate('ManualRun', route.params)}
        />
      }
    >
      <RunReport run={run} listsEfforts={bests.length === 0}>
        <NewBests
          bests={bests.map(({ effort, previous }) => ({
            title: DISTANCE_LABELS[effort.distanceM],
            kind: capitalise(describeEffort(effort)),
            value: formatDuration(effort.seconds),
            previous: previous && {
              value: formatDuration(previous.seconds),
              margin: `${formatDuration(secondsAhead(effort, previous))} faster`
            },
            onPress: () =>
              navigation.navigate('RunDistance', {
                distanceM: effort.distanceM
              })
          }))}
        />
      </RunReport>
    </Screen>
  );
}
