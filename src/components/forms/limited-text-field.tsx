import { useState, type ReactNode } from 'react';
import { MAX_LENGTH } from '@/domain/limits';
import { formatWhole } from '@/lib/numbers';
import { TextField, type TextFieldProps } from './field';

interface LimitedTextFieldProps extends Omit<TextFieldProps, 'onChange'> {
  limit: number;
  value: string;
  onChange: (text: string) => void;
}

/** Refuses an edit that passes the limit, where `maxLength` would cut a paste. */
export function LimitedTextField({
  limit,
  onChange,
  error,
  ...field
}: LimitedTextFieldProps): ReactNode {
  const [refused, setRefused] = useState(false);
  const characters = `${formatWhole(limit)} characters`;
  return (
    <TextField
      hint={`Up to ${characters}`}
      error={refused ? `That does not fit: the limit is ${characters}` : error}
      onChangeText={text => {
        setRefused(text.length > limit);
        if (text.length <= limit) onChange(text);
      }}
      {...field}
    />
  );
}

/** The notes on a workout or a run. */
export function NotesField(
  props: Pick<LimitedTextFieldProps, 'value' | 'onChange'>
): ReactNode {
  return (
    <LimitedTextField
      label="Notes"
      placeholder="How did it go?"
      multiline
      limit={MAX_LENGTH.notes}
      hint=""
      {...props}
    />
  );
}
