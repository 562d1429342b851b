import type { ReactNode } from 'react';
import { View } from './styled';
import { Text } from './text';

export function ProgressBar({
  label,
  fraction
}: {
  label: string;
  fraction: number;
}): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="medium" className="shrink">
          {label}
        </Text>
        <Text tone="quiet">{percent}%</Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-inset">
        <View
          className="h-2 rounded-full bg-fill"
          style={{ width: `${percent}%` }}
        />
      </View>
    </View>
  );
}
