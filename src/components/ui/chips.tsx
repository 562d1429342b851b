import { cx } from 'class-variance-authority';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { Pressable, View } from './styled';
import { Text } from './text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** A checkbox can be switched off again, and a radio cannot. */
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'radio'
}: ChipProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      className="py-1 active:opacity-60"
    >
      <View
        className={cx(
          'min-h-10 min-w-12 items-center justify-center rounded-full border px-3.5',
          selected ? 'border-fill bg-fill' : 'border-border bg-card'
        )}
      >
        <Text variant="label" tone={selected ? 'white' : 'ink'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface ChipGroupProps extends PropsWithChildren {
  label: string;
  role?: 'radiogroup' | 'group';
  /** One line that scrolls past the gutters, instead of wrapping. */
  scrolls?: boolean;
}

export function ChipGroup({
  label,
  role = 'radiogroup',
  scrolls,
  children
}: ChipGroupProps): ReactNode {
  const group = (
    <View
      role={role}
      aria-label={label}
      className={cx('flex-row gap-x-2', scrolls ? 'px-4' : 'flex-wrap')}
    >
      {children}
    </View>
  );
  if (!scrolls) return group;
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {group}
      </ScrollView>
    </View>
  );
}
