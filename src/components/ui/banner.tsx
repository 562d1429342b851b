import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { Icon } from './icon';
import { View } from './styled';
import { Text } from './text';

interface BannerProps extends PropsWithChildren {
  tone?: 'quiet' | 'caution' | 'danger';
  title?: string;
  message: string;
}

/** Something the user should know. Its children are what to do about it. */
export function Banner({
  tone = 'quiet',
  title,
  message,
  children
}: BannerProps): ReactNode {
  return (
    <View
      role={tone === 'quiet' ? undefined : 'alert'}
      className="gap-3 rounded-md border border-border bg-card p-3"
    >
      <View className="flex-row gap-3">
        <Icon glyph={tone === 'quiet' ? Info : TriangleAlert} tone={tone} />
        <View className="flex-1 gap-0.5">
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text variant="small" tone={title ? 'quiet' : 'ink'}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
