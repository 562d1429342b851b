import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring
} from 'react-native-reanimated';
import { Icon } from '@/components/ui/icon';
import { Pressable, View } from '@/components/ui/styled';
import { SPRING } from '@/theme/motion';

interface SetTickProps {
  label: string;
  done: boolean;
  onPress: () => void;
}

export const SetTick = memo(function SetTick({
  label,
  done,
  onPress
}: SetTickProps): ReactNode {
  const scale = useSharedValue(1);
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={done}
      onPress={() => {
        scale.set(0.8);
        scale.set(withSpring(1, SPRING));
        onPress();
      }}
      className="p-1 active:opacity-60"
    >
      <Animated.View style={pop}>
        <View
          className={cx(
            'h-9 w-9 items-center justify-center rounded-md border',
            done ? 'border-fill bg-fill' : 'border-border bg-card'
          )}
        >
          <Icon
            glyph={Check}
            tone={done ? 'white' : 'quiet'}
            strokeWidth={done ? 3 : 2}
          />
        </View>
      </Animated.View>
    </Pressable>
  );
});
