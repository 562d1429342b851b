import { useMemo, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { ShortList } from '@/components/ui/short-list';
import {
  formatChange,
  formatLift,
  formatMetric,
  metricLabel
} from '@/domain/lifting/lift-format';
import { bestSetOf, recordHistory } from '@/domain/lifting/lift-history';
import { formatDateOf } from '@/domain/time/time-format';
import type { LiftViewProps } from './lift-view.types';

export function BestSet({
  exercise: { kind },
  sessions,
  unit,
  onOpen
}: LiftViewProps): ReactNode {
  const best = useMemo(() => bestSetOf(sessions), [sessions]);
  if (!best?.lift[0] || kind === 'time') return null;
  return (
    <Section title="Best set">
      <ListRow
        title={formatLift(best.lift, kind, unit)}
        detail={`${metricLabel('maxWeight', kind)} · ${formatDateOf(best.workout)}`}
        onPress={() => onOpen(best.workout)}
      />
    </Section>
  );
}

export function RecordHistory({
  exercise: { kind },
  sessions,
  metric,
  unit,
  onOpen
}: LiftViewProps): ReactNode {
  const records = useMemo(
    () => recordHistory(sessions, metric),
    [metric, sessions]
  );
  return (
    <Section title="Record history">
      <ShortList items={records} first={3} noun="records">
        {({ mark, previous }) => (
          <ListRow
            key={mark.id}
            title={formatDateOf(mark)}
            detail={
              mark.lift?.[0] ? formatLift(mark.lift, kind, unit) : undefined
            }
            value={formatMetric(metric, mark.value, unit)}
            valueDetail={
              previous
                ? formatChange(metric, previous.value, mark.value, unit)
                : 'First result'
            }
            valueDetailTone={previous ? 'good' : 'quiet'}
            onPress={() => onOpen(mark)}
          />
        )}
      </ShortList>
    </Section>
  );
}
