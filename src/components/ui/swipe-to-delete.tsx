import Trash from 'lucide-react-native/icons/trash';
import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode
} from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING } from '@/theme/motion';
import { Icon } from './icon';
import { View } from './styled';
import { Text } from './text';

const DELETE_AT = -96;

/**
 * Deletes on a swipe to the left. The caller offers the undo, and a menu item
 * or an accessibility action that does the same.
 */
export function SwipeToDelete({
  onDelete,
  children
}: PropsWithChildren<{ onDelete: () => void }>): ReactNode {
  const offset = useSharedValue(0);
  const [swiping, setSwiping] = useState(false);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }]
  }));
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-16)
        .failOffsetY([-12, 12])
        .onStart(() => scheduleOnRN(setSwiping, true))
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, completed) => {
          if (completed && translationX < DELETE_AT) {
            // At once, because a list may reuse this row for another record.
            offset.set(0);
            scheduleOnRN(setSwiping, false);
            scheduleOnRN(onDelete);
          } else {
            offset.set(
              withSpring(0, SPRING, () => scheduleOnRN(setSwiping, false))
            );
          }
        }),
    [offset, onDelete]
  );
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={slide}>
        {children}
        {swiping && (
          // Covering the row keeps a mouse's release from also pressing it.
          <View className="absolute top-0 bottom-0 left-0 w-[200%] flex-row">
            <View className="flex-1" />
            <View className="ml-4 flex-1 flex-row items-center gap-2 rounded-md bg-inset px-4">
              <Icon glyph={Trash} tone="danger" size={18} />
              <Text variant="strong" tone="danger">
                Delete
              </Text>
            </View>
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}
