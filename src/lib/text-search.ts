/** Lower case without accents or apostrophes, so that "Développé" equals "developpe". */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** The folded words of a text, split at spaces and punctuation. */
export function wordsOf(text: string): string[] {
  return foldText(text)
    .split(/[\s!-/:-@[-`{-~]+/)
    .filter(Boolean);
}

/**
 * A test for whether a text holds every word of the query, in any order, case
 * or accents. "pullup" finds "Pull-Up". An empty query matches everything.
 */
export function matcherFor(query: string): (text: string) => boolean {
  const wanted = wordsOf(query);
  if (wanted.length === 0) return () => true;
  return text => {
    const words = wordsOf(text);
    return wanted.every(part =>
      words.some(
        (word, i) =>
          word.includes(part) || (word + (words[i + 1] ?? '')).startsWith(part)
      )
    );
  };
}
