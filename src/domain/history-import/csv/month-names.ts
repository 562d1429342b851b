import { foldText } from '@/lib/text-search';
import { memoised } from '@/lib/plain-text';
import { MONTH_NAMES } from './month-names.data';

/** Each month's spellings. */
type Language = string[][];

function monthsIn(language: Language, word: string): number[] {
  const where = (fits: (name: string) => boolean): number[] =>
    language.flatMap((names, i) => (names.some(fits) ? i + 1 : []));
  const exact = where(name => name === word);
  return exact.length > 0 || word.length < 3
    ? exact
    : where(name => name.startsWith(word));
}

/**
 * Gives the months, 1 to 12, that one of a file's folded month words can mean.
 * "lip" is July in Polish and June in Croatian, so its other words decide.
 */
export function monthReader(words: string[]): (word: string) => number[] {
  const all = Object.values(MONTH_NAMES).map(names =>
    foldText(names)
      .split(' ')
      .map(month => month.split('/'))
  );
  const fitting = all.filter(language =>
    words.every(word => monthsIn(language, word).length > 0)
  );
  // No other language shortens a month to another's English abbreviation,
  // although "mar" does begin the Finnish for November.
  const [english] = all;
  const candidates = fitting.includes(english) ? [english] : fitting;
  const languages = candidates.length > 0 ? candidates : all;
  return memoised(word => [
    ...new Set(languages.flatMap(language => monthsIn(language, word)))
  ]);
}
