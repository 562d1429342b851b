import type { PropsWithChildren, ReactNode } from 'react';
import { View } from './styled';

/**
 * Takes its size from `className` alone. What changes inside it, with each
 * keystroke or second, then never has the screen around it laid out again.
 */
export function FixedBox({
  className,
  children
}: PropsWithChildren<{ className: string }>): ReactNode {
  return (
    <View className={className}>
      <View className="absolute h-full w-full justify-center overflow-hidden">
        {children}
      </View>
    </View>
  );
}
