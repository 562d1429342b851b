import type { ReactNode } from 'react';
import { useSettings } from '@/components/hooks/use-log';
import { Section } from '@/components/ui/section';
import { ShortList } from '@/components/ui/short-list';
import { View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import { splitsOf } from '@/domain/running/splits';
import type { Track } from '@/domain/running/track';
import { formatDuration } from '@/domain/time/time-format';
import { formatDistance, formatPace } from '@/domain/units/unit-format';
import { toStored } from '@/domain/units/units';

export function SplitTable({
  track,
  durationSec
}: {
  track: Track;
  durationSec: number;
}): ReactNode {
  const unit = useSettings().distanceUnit;
  const splits = splitsOf(track, durationSec, toStored(1, unit));
  const speeds = splits.map(
    ({ metres, seconds }) => metres / Math.max(1, seconds)
  );
  const fastest = Math.max(...speeds);
  return (
    <Section title="Splits">
      <View className="pt-2">
        <ShortList items={splits} first={50} noun="splits">
          {({ metres, seconds, elapsedSec, partial }, index) => (
            <View
              key={index}
              accessible
              className="min-h-8 flex-row items-center gap-3"
            >
              <Text tone="quiet" className="min-w-15">
                {partial
                  ? formatDistance(metres, unit)
                  : `${unit} ${index + 1}`}
              </Text>
              <Text variant="medium" className="min-w-17">
                {formatPace(seconds, metres, unit)}
              </Text>
              <View className="flex-1">
                <View
                  className="h-2 rounded-full bg-border"
                  style={{ width: `${(100 * speeds[index]) / fastest}%` }}
                />
              </View>
              <Text
                variant="small"
                tone="quiet"
                className="min-w-12 text-right"
              >
                {formatDuration(elapsedSec)}
              </Text>
            </View>
          )}
        </ShortList>
      </View>
    </Section>
  );
}
