import type { PropsWithChildren, ReactNode } from 'react';
import { View } from './styled';

export function Card({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="gap-3 rounded-md border border-border bg-card p-4">
      {children}
    </View>
  );
}
