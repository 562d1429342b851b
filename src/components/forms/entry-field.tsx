import { useState, type ReactNode } from 'react';
import { describeRange } from '@/domain/units/number-input';
import { TextField, type TextFieldProps } from './field';
import type { Entry, NumberEntry } from './use-entry';

interface EntryFieldProps<E> extends TextFieldProps {
  entry: E;
  /** Whether the user has tried to save, after which every error shows. */
  submitted: boolean;
  /** Rewrites a valid entry in its usual form when the user leaves it. */
  tidy?: (value: number) => string;
}

/** A number-pad field. It does not complain about what is still being typed. */
export function EntryField({
  entry,
  submitted,
  tidy,
  onBlur,
  ...field
}: EntryFieldProps<Entry>): ReactNode {
  const [typing, setTyping] = useState(false);
  const judged = submitted || (!typing && entry.text !== '');
  return (
    <TextField
      value={entry.text}
      onChangeText={entry.setText}
      error={judged ? entry.error : undefined}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      onFocus={() => setTyping(true)}
      onBlur={event => {
        setTyping(false);
        if (tidy && typeof entry.value === 'number')
          entry.setText(tidy(entry.value));
        onBlur?.(event);
      }}
      {...field}
    />
  );
}

export function NumberField(props: EntryFieldProps<NumberEntry>): ReactNode {
  const { rule } = props.entry;
  return (
    <EntryField
      hint={describeRange(rule)}
      inputMode={rule.whole ? 'numeric' : 'decimal'}
      {...props}
    />
  );
}
