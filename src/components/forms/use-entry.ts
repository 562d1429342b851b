import { useState } from 'react';
import {
  numberText,
  readNumber,
  type Entered,
  type NumberRule
} from '@/domain/units/number-input';

/** A field's text with what it reads as. */
export type Entry = Entered & {
  text: string;
  setText: (text: string) => void;
  changed: boolean;
};

export type NumberEntry = Entry & { rule: NumberRule };

export function useEntry(
  initialText: string,
  read: (text: string) => Entered
): Entry {
  const [text, setText] = useState(initialText);
  return { ...read(text), text, setText, changed: text !== initialText };
}

/** While its text is untouched, its value is exactly the stored one. */
export function useNumberEntry(
  stored: number | null,
  rule: NumberRule
): NumberEntry {
  const entry = useEntry(numberText(stored, rule), text =>
    readNumber(text, rule, stored)
  );
  return { ...entry, rule };
}

/** The same for any number of fields, each known by a key. */
export function useNumberEntries(): {
  entryOf: (
    key: string,
    stored: number | null,
    rule: NumberRule
  ) => NumberEntry;
  changed: boolean;
} {
  const [typed, setTyped] = useState<Record<string, string>>({});
  return {
    changed: Object.keys(typed).length > 0,
    entryOf(key, stored, rule) {
      const text = typed[key] ?? numberText(stored, rule);
      const setText = (next: string): void =>
        setTyped(all => ({ ...all, [key]: next }));
      return {
        ...readNumber(text, rule, stored),
        rule,
        text,
        setText,
        changed: key in typed
      };
    }
  };
}
