import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from './styled';
import { Text } from './text';

export function Tag({
  label,
  accent
}: {
  label: string;
  accent?: boolean;
}): ReactNode {
  return (
    <View
      className={cx('rounded-sm px-2 py-1', accent ? 'bg-tint' : 'bg-inset')}
    >
      <Text variant="caption" tone={accent ? 'accent' : 'ink'}>
        {label}
      </Text>
    </View>
  );
}
