import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { entriesOf } from '@/lib/collections';
import { Pressable, View } from './styled';
import { Text } from './text';

export interface ChoiceProps<Value extends string> {
  label: string;
  /** Each value with its label, in the order shown. */
  options: Partial<Record<Value, string>>;
  value: Value | null;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange
}: ChoiceProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-md bg-inset px-1"
    >
      {entriesOf(options).map(([option, text]) => (
        <Pressable
          key={option}
          role="radio"
          aria-label={text}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className="flex-1 py-1 active:opacity-60"
        >
          <View
            className={cx(
              'h-10 items-center justify-center rounded-sm px-1',
              option === value ? 'bg-raised' : 'bg-inset'
            )}
          >
            <Text
              compact
              variant="label"
              tone={option === value ? 'ink' : 'quiet'}
            >
              {text}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
