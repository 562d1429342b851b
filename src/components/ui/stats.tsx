import type { PropsWithChildren, ReactNode } from 'react';
import type { Tone } from '@/theme/palette';
import { View } from './styled';
import { Text } from './text';

interface StatProps {
  label: string;
  value: string;
  tone?: Tone;
  compact?: boolean;
}

/** A labelled figure. Several share a `StatRow`. */
export function Stat({ label, value, tone, compact }: StatProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="grow gap-0.5"
    >
      <Text compact={compact} variant="caption" tone="quiet">
        {label}
      </Text>
      <Text compact={compact} variant="title" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

export function StatRow({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
