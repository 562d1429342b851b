import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {
  createContext,
  use,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode
} from 'react';
import {
  type FlatList,
  type ScrollView,
  type ScrollViewProps
} from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import ReorderableList, {
  useReorderableDrag,
  type ReorderableListProps
} from 'react-native-reorderable-list';
import { Icon } from './icon';
import { ICON_TARGET } from './icon-button';
import type { MenuItem } from './menu';
import { FOOTER_CLEARANCE, LIST_PROPS } from './screen';
import { Pressable } from './styled';

/** The list's pan cancels any tap or swipe, so it waits for a clear move. */
const PAN_SLOP = 12;

const FingerLiftedContext = createContext<SharedValue<boolean> | null>(null);

// The default mode wraps the scroll view. The list's gestures would attach to
// that wrapper, and their pan would then stop a phone from scrolling.
const renderScroller = (
  props: ScrollViewProps
): ReactElement<ScrollViewProps> => (
  <KeyboardAwareScrollView
    {...props}
    mode="layout"
    bottomOffset={FOOTER_CLEARANCE}
  />
);

/** A list of ids, whose rows have fields and are dragged by a `DragGrip`. */
export function ReorderList(props: ReorderableListProps<string>): ReactNode {
  const lifted = useSharedValue(false);
  // Sideways moves are left to swiping a row and to going back.
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-PAN_SLOP, PAN_SLOP])
        .onTouchesDown(() => lifted.set(false))
        .onTouchesUp(() => lifted.set(true))
        .onTouchesCancelled(() => lifted.set(true)),
    [lifted]
  );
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
    <FingerLiftedContext value={lifted}>
      <ReorderableList
        {...LIST_PROPS}
        ref={list}
        onContentSizeChange={revealNewRow}
        keyExtractor={id => id}
        panGesture={panGesture}
        renderScrollComponent={renderScroller}
        {...props}
      />
    </FingerLiftedContext>
  );
}

/** Screen readers and keyboards reorder through `moveItems` instead. */
export function DragGrip({ name }: { name: string }): ReactNode {
  const drag = useReorderableDrag();
  const lifted = use(FingerLiftedContext);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID={`Drag ${name}`}
      // A quick tap can be over before this runs, and nothing would end its drag.
      onPressIn={() => lifted?.get() || drag()}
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
