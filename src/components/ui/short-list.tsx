import { useState, type ReactNode } from 'react';
import { Button } from './button';
import { View } from './styled';

const STEP = 20;

interface ShortListProps<T> {
  items: readonly T[];
  /** How many show at first. */
  first: number;
  /** What the items are, in the plural. */
  noun: string;
  children: (item: T, index: number) => ReactNode;
}

/** The first rows of a list inside a scrolling screen, and a way to more. */
export function ShortList<T>({
  items,
  first,
  noun,
  children
}: ShortListProps<T>): ReactNode {
  const [shown, setShown] = useState(first);
  return (
    <>
      {items.slice(0, shown).map(children)}
      <View className="flex-row flex-wrap justify-center">
        {items.length > shown && (
          <Button
            variant="quiet"
            label={`More ${noun} (${items.length - shown})`}
            onPress={() => setShown(Math.max(shown + STEP, shown * 2))}
          />
        )}
        {shown > first && items.length > first && (
          <Button
            variant="quiet"
            label={`Fewer ${noun}`}
            onPress={() => setShown(first)}
          />
        )}
      </View>
    </>
  );
}
