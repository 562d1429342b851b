import {
  FlashList,
  type FlashListProps,
  type FlashListRef
} from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';
import { LIST_PROPS } from './screen';

/** A browser can report a row's layout after the row has gone or been reused, and FlashList throws on that. */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => (current.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={event => current.current?.(event)} />;
}

/** Otherwise a row that is added at the top starts out of view. */
const UNANCHORED = { disabled: true };

interface LongListProps<Row> extends FlashListProps<Row> {
  /** The list returns to its top whenever this changes. */
  filter?: string;
}

/** A recycling list of records. A row that is a string is a heading. */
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
      CellRendererComponent={Cell}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={UNANCHORED}
      {...props}
    />
  );
}
