import { useMemo, useState, type ReactNode } from 'react';
import { useLog } from '@/components/hooks/use-log';
import { useNavigator } from '@/components/navigation/use-navigator';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { ShortList } from '@/components/ui/short-list';
import { View } from '@/components/ui/styled';
import { beats } from '@/domain/lifting/estimate';
import { marksOf } from '@/domain/lifting/lift-bests';
import {
  formatChange,
  formatMetric,
  TOO_MANY_REPS
} from '@/domain/lifting/lift-format';
import type { WeightUnit } from '@/domain/units/units';
import { capitalise } from '@/lib/text';
import { matcherFor } from '@/lib/text-search';
import { liftBoard, type LiftRow, type Period } from '@/state/progress.queries';

/** Few enough that the runs and the weekly charts stay within reach. */
const FIRST_ROWS = 5;

const SHORT_NAMES = {
  e1rm: 'est. 1RM',
  maxWeight: 'heaviest',
  mostReps: 'most reps',
  longestHold: 'longest hold'
};

function describe(
  { exercise, inPeriod, allTime }: LiftRow,
  compared: boolean,
  unit: WeightUnit
): Partial<ListRowProps> {
  const [lead, ...others] = marksOf(inPeriod, exercise.kind);
  if (!lead) return { detail: 'No best yet' };
  const { metric, mark } = lead;
  const added = exercise.kind === 'bodyweightReps' ? '+' : '';
  const rest = others
    .map(
      other =>
        `${SHORT_NAMES[other.metric]} ${added}${formatMetric(other.metric, other.mark.value, unit)}`
    )
    .join(' · ');
  const best = allTime[metric]?.value ?? 0;
  const behind = beats(best, mark.value);
  return {
    detail: metric === 'maxWeight' ? TOO_MANY_REPS : capitalise(rest),
    value: formatMetric(metric, mark.value, unit),
    valueDetail: !compared
      ? SHORT_NAMES[metric]
      : behind
        ? `${formatChange(metric, best, mark.value, unit)} vs all time`
        : 'All-time best',
    valueDetailTone: compared && !behind ? 'accent' : 'quiet'
  };
}

export function LiftBoard({ period }: { period: Period }): ReactNode {
  const log = useLog();
  const navigation = useNavigator();
  const [query, setQuery] = useState('');
  const all = useMemo(() => liftBoard(log, period), [log, period]);
  const matches = matcherFor(query);
  const rows = all.filter(({ exercise }) => matches(exercise.name));
  const nothing =
    all.length > 0
      ? 'No lift matches.'
      : period
        ? 'No lifts in this period.'
        : 'Tick a set as done, and its bests appear here.';
  return (
    <Section
      title="Lift bests"
      footnote={rows.length === 0 ? nothing : undefined}
    >
      {(all.length > FIRST_ROWS || query !== '') && (
        <View className="pt-3 pb-1">
          <SearchField label="Search lifts" value={query} onChange={setQuery} />
        </View>
      )}
      <ShortList items={rows} first={FIRST_ROWS} noun="lifts">
        {row => (
          <ListRow
            key={row.exercise.id}
            title={row.exercise.name}
            {...describe(row, period !== null, log.settings().weightUnit)}
            onPress={() =>
              navigation.navigate('ExerciseDetail', {
                exerciseId: row.exercise.id
              })
            }
          />
        )}
      </ShortList>
    </Section>
  );
}
