import { useState } from 'react';
import { heightTexts, readHeight } from '@/domain/body/height';
import type { Entered } from '@/domain/units/number-input';

export type HeightEntry = Entered & {
  unit: 'cm' | 'in';
  texts: string[];
  setText: (index: number, text: string) => void;
};

/** When the unit changes, what has been typed is converted and not reread. */
export function useHeightEntry(
  stored: number | null,
  unit: 'cm' | 'in'
): HeightEntry {
  const [typed, setTyped] = useState({
    unit,
    texts: heightTexts(stored, unit)
  });
  const entered = readHeight(typed.texts, typed.unit, stored);
  const converted = entered.value ?? null;
  const texts =
    typed.unit === unit ? typed.texts : heightTexts(converted, unit);
  return {
    ...(typed.unit === unit ? entered : { value: converted }),
    unit,
    texts,
    setText: (index, text) =>
      setTyped({
        unit,
        texts: texts.map((old, i) => (i === index ? text : old))
      })
  };
}
