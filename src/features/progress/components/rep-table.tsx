import { useMemo, type ReactNode } from 'react';
import { Pressable, View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import { predictWeight } from '@/domain/lifting/estimate';
import { formatLift } from '@/domain/lifting/lift-format';
import { repMaxesOf } from '@/domain/lifting/lift-history';
import { formatDateOf } from '@/domain/time/time-format';
import { formatEstimate } from '@/domain/units/unit-format';
import type { LiftViewProps } from './lift-view.types';

const ROW = 'flex-row items-center gap-3 border-b border-border';
const HEADING = { compact: true, variant: 'overline', tone: 'quiet' } as const;

export function RepTable({
  exercise: { kind },
  sessions,
  unit,
  onOpen,
  estimateKg
}: LiftViewProps & { estimateKg?: number }): ReactNode {
  const maxes = useMemo(() => repMaxesOf(sessions), [sessions]);
  if (!maxes[0] || kind === 'time') return null;
  return (
    <View role="group" aria-label="Rep table" className="pt-3">
      <View aria-hidden className={`${ROW} pb-2`}>
        <Text {...HEADING} className="w-10">
          Reps
        </Text>
        <Text {...HEADING} className="flex-1">
          Heaviest lifted
        </Text>
        <Text {...HEADING}>Predicted</Text>
      </View>
      {maxes.map((max, index) => {
        const reps = index + 1;
        const lifted = max
          ? [formatLift(max.lift, kind, unit), formatDateOf(max.workout)]
          : ['—'];
        const predicted = estimateKg
          ? formatEstimate(predictWeight(estimateKg, reps), unit)
          : '—';
        return (
          <Pressable
            key={reps}
            role="button"
            accessibilityHint="Reps, heaviest lifted, and predicted weight"
            disabled={!max}
            onPress={() => max && onOpen(max.workout)}
            className={`${ROW} min-h-11 py-1 active:opacity-50`}
          >
            <Text compact variant="strong" className="w-10">
              {reps}
            </Text>
            <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
              <Text variant="medium" className="min-w-22">
                {lifted[0]}
              </Text>
              <Text variant="small" tone="quiet">
                {lifted[1]}
              </Text>
            </View>
            <Text tone="quiet">{predicted}</Text>
          </Pressable>
        );
      })}
      <Text variant="small" tone="quiet" className="pt-3">
        The heaviest weight you have lifted for at least that many reps, and the
        weight that your best estimate predicts.
      </Text>
    </View>
  );
}
