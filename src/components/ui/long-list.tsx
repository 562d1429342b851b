import {
  FlashList,
  type FlashListProps,
  type FlashListRef
} from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { LIST_PROPS } from './screen';

/** Otherwise a row that is added at the top starts out of view. */
const UNANCHORED = { disabled: true };

interface LongListProps<Row> extends FlashListProps<Row> {
  /** The list returns to its top whenever this changes. */
  filter?: string;
}

/**
 * A recycling list of records. A row that is a string is a heading. Never change
 * its data in a transition: FlashList throws if such a render is interrupted.
 */
export function LongList<Row extends string | { id: string }>({
  filter,
  ...props
}: LongListProps<Row>): ReactNode {
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);
  return (
    <FlashList
      {...LIST_PROPS}
      ref={list}

      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={UNANCHORED}
      {...props}
    />
  );
}
