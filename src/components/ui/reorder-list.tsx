import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  type FlatList,
  type ScrollView,
  type ScrollViewProps
} from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import ReorderableList, {
  useReorderableDrag,
  type ReorderableListProps
} from 'react-native-reorderable-list';
import { Icon } from './icon';
import { ICON_TARGET } from './icon-button';
import type { MenuItem } from './menu';
import { FOOTER_CLEARANCE, LIST_PROPS } from './screen';

const renderScroller = (
  props: ScrollViewProps
): ReactElement<ScrollViewProps> => (
  <KeyboardAwareScrollView {...props} bottomOffset={FOOTER_CLEARANCE} />
);

/** A list of ids, whose rows have fields and are dragged by a `DragGrip`. */
export function ReorderList(props: ReorderableListProps<string>): ReactNode {
  // Sideways moves are left to swiping a row and to going back.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]), []);
  const list = useRef<FlatList<string>>(null);
  const laidOut = useRef(props.data.length);

  function revealNewRow(): void {
    // The scroll view knows its new end before the list has measured the row.
    const scroller = list.current?.getNativeScrollRef() as ScrollView | null;
    if (props.data.length > laidOut.current)
      scroller?.scrollToEnd({ animated: false });
    laidOut.current = props.data.length;
  }

  return (
    <ReorderableList
      {...LIST_PROPS}
      ref={list}
      onContentSizeChange={revealNewRow}
      keyExtractor={id => id}
      panGesture={panGesture}
      renderScrollComponent={renderScroller}
      {...props}
    />
  );
}

/** Screen readers and keyboards reorder through `moveItems` instead. */
export function DragGrip({ name }: { name: string }): ReactNode {
  const drag = useReorderableDrag();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID={`Drag ${name}`}
      onPressIn={drag}
      className={`${ICON_TARGET} touch-none`}
    >
      <Icon glyph={GripVertical} tone="quiet" />
    </Pressable>
  );
}

export function moveItems(
  index: number,
  count: number,
  move: (from: number, to: number) => void
): MenuItem[] {
  return [
    { label: 'Move up', icon: ArrowUp, to: index - 1 },
    { label: 'Move down', icon: ArrowDown, to: index + 1 }
  ]
    .filter(({ to }) => to >= 0 && to < count)
    .map(({ to, ...item }) => ({ ...item, onPress: () => move(index, to) }));
}
