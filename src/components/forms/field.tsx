import type { PropsWithChildren, ReactNode } from 'react';
import { entriesOf } from '@/lib/collections';
import { Chip, ChipGroup } from '../ui/chips';
import { Input, type InputProps } from '../ui/input';
import { Segmented, type ChoiceProps } from '../ui/segmented';
import { View } from '../ui/styled';
import { Text } from '../ui/text';

interface FieldProps extends PropsWithChildren {
  label: string;
  /** The field's limits or form. An error takes its place. */
  hint?: string;
  error?: string;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Field({
  label,
  hint,
  error,
  grow,
  children
}: FieldProps): ReactNode {
  return (
    <View className={grow ? 'flex-1 gap-1.5' : 'gap-1.5'}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export type TextFieldProps = Omit<FieldProps, 'children'> & InputProps;

export function TextField({
  hint,
  error,
  grow,
  ...input
}: TextFieldProps): ReactNode {
  return (
    <Field label={input.label} hint={hint} error={error} grow={grow}>
      <Input invalid={Boolean(error)} {...input} />
    </Field>
  );
}

export function SegmentedField<Value extends string>({
  grow,
  ...choice
}: ChoiceProps<Value> & Pick<FieldProps, 'grow'>): ReactNode {
  return (
    <Field label={choice.label} grow={grow}>
      <Segmented {...choice} />
    </Field>
  );
}

export function ChipsField<Value extends string>({
  label,
  options,
  value,
  onChange
}: ChoiceProps<Value>): ReactNode {
  return (
    <Field label={label}>
      <ChipGroup label={label}>
        {entriesOf(options).map(([option, text]) => (
          <Chip
            key={option}
            label={text}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
