import type { PropsWithChildren, ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { View } from './styled';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  icon: Glyph;
  title: string;
  message: string;
}

/** Says what to do next. Its children are the buttons that do it. */
export function EmptyState({
  icon,
  title,
  message,
  children
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <View className="mb-2 h-14 w-14 items-center justify-center rounded-lg bg-inset">
        <Icon glyph={icon} tone="quiet" size={26} />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="quiet" className="max-w-full text-center">
        {message}
      </Text>
      <View className="mt-4 w-full max-w-72 gap-2">{children}</View>
    </View>
  );
}
