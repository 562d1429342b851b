import Footprints from 'lucide-react-native/icons/footprints';
import { useMemo, type ReactNode } from 'react';
import { TrendPanel } from '@/components/charts/trend-panel';
import { useTrend } from '@/components/charts/use-trend';
import { AXES } from '@/components/charts/value-axes';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Subject } from '@/components/ui/subject';
import {
  bestOfEachYear,
  effortSeries,
  fastestEfforts
} from '@/domain/running/effort-history';
import type { Effort } from '@/domain/running/efforts';
import { describeEffort, DISTANCE_LABELS } from '@/domain/running/run-labels';
import { refOf } from '@/domain/time/stamp';
import { formatDateOf, formatDuration } from '@/domain/time/time-format';
import { formatPace } from '@/domain/units/unit-format';
import { countOf } from '@/lib/numbers';
import { capitalise } from '@/lib/text';
import { HeadlineBest } from '../components/headline-best';

function Progression({
  efforts,
  onOpen
}: {
  efforts: readonly Effort[];
  onOpen: (effort: Effort) => void;
}): ReactNode {
  const trend = useTrend(useMemo(() => effortSeries(efforts), [efforts]));
  return (
    <Card>
      <TrendPanel
        subject={`${DISTANCE_LABELS[efforts[0].distanceM]} times`}
        trend={trend}
        axis={AXES.race}
        format={formatDuration}
        describe={describeEffort}
        onOpen={onOpen}
        showsRecords
        scattered
      />
    </Card>
  );
}

export function RunDistanceScreen({
  navigation,
  route
}: ScreenProps<'RunDistance'>): ReactNode {
  const { distanceM } = route.params;
  const log = useLog();
  const { efforts, fastest, years } = useMemo(() => {
    const all = log.efforts(distanceM);
    return {
      efforts: all,
      fastest: fastestEfforts(all, 10),
      years: bestOfEachYear(all)
    };
  }, [distanceM, log]);
  const label = DISTANCE_LABELS[distanceM];
  const [best] = fastest;
  if (!best) {
    return (
      <Screen>
        <EmptyState
          icon={Footprints}
          title={`No ${label.toLowerCase()} yet`}
          message="Any run of at least this distance counts."
        >
          <Button
            label="Log run"
            onPress={() => navigation.navigate('ManualRun')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const open = (effort: Effort): void =>
    navigation.navigate('RunDetail', {
      run: refOf(effort),
      highlight: distanceM
    });
  const paceOf = ({ seconds }: Effort): string =>
    formatPace(seconds, distanceM, log.settings().distanceUnit);
  const row = (effort: Effort, title: string, detail: string): ReactNode => (
    <ListRow
      key={effort.id}
      title={title}
      detail={detail}
      value={formatDuration(effort.seconds)}
      valueDetail={paceOf(effort)}
      onPress={() => open(effort)}
    />
  );
  return (
    <Screen>
      <Subject
        name={label}
        detail={`${countOf(efforts.length, 'run')} of at least this distance`}
      />
      <HeadlineBest
        label="Fastest time"
        value={formatDuration(best.seconds)}
        source={`${paceOf(best)} · ${formatDateOf(best)}`}
        method={capitalise(describeEffort(best))}
        onPress={() => open(best)}
      />
      <Progression efforts={efforts} onOpen={open} />
      <Section
        title="Fastest efforts"
        footnote="A GPS stretch is the quickest part of a recorded run over exactly this distance, without its pauses. Other times are the run’s average pace over this distance."
      >
        {fastest.map((effort, index) =>
          row(
            effort,
            `${index + 1}.  ${formatDateOf(effort)}`,
            capitalise(describeEffort(effort))
          )
        )}
      </Section>
      <Section title="Best of each year">
        {years.map(({ year, effort }) =>
          row(
            effort,
            String(year),
            `${formatDateOf(effort)} · ${describeEffort(effort)}`
          )
        )}
      </Section>
    </Screen>
  );
}
