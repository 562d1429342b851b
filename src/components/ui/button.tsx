import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring
} from 'react-native-reanimated';
import { SPRING } from '@/theme/motion';
import type { Tone } from '@/theme/palette';
import { Icon, type Glyph } from './icon';
import { Pressable, View } from './styled';
import { Text } from './text';

const TONES = {
  primary: 'white',
  secondary: 'ink',
  quiet: 'accent',
  danger: 'danger'
} satisfies Record<string, Tone>;

export type ButtonVariant = keyof typeof TONES;

const surface = cva(
  'min-h-12 grow flex-row items-center justify-center gap-2 rounded-lg px-3 py-2',
  {
    variants: {
      variant: {
        primary: 'bg-fill',
        secondary: 'border border-border bg-card',
        quiet: '',
        danger: 'border border-border bg-card'
      },
      disabled: { true: 'opacity-40' }
    }
  }
);

interface ButtonProps {
  label: string;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: Glyph;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  grow
}: ButtonProps): ReactNode {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }]
  }));
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(0.97, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      className={grow ? 'flex-1 active:opacity-80' : 'active:opacity-80'}
    >
      <Animated.View style={[{ flexGrow: grow ? 1 : 0 }, pressStyle]}>
        <View className={surface({ variant, disabled })}>
          {icon && <Icon glyph={icon} tone={TONES[variant]} size={18} />}
          <Text
            variant="strong"
            tone={TONES[variant]}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
      </Animated.View>
    </Pressable>
  );
}
