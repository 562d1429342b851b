import { wordsOf } from '@/lib/text-search';

/** Equal for texts that differ only in case, width or typographic marks. */
export function textKey(text: string): string {
  return oneLine(text)
    .normalize('NFKC')
    .replace(/[‐-―]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

export function plainWords(text: string): string[] {
  return wordsOf(textKey(text));
}

/** Text on one line, without stray spaces or control characters. */
export function oneLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f\u200b]+/g, ' ')
    .trim();
}

/** At most `max` characters, ending in an ellipsis if any were cut. */
export function shorten(text: string, max: number): string {
  if (text.length <= max) return text;
  return `${text.slice(0, max - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** A value from a file, as a message shows it. */
export function quoted(text: string): string {
  return `“${oneLine(shorten(text, 40))}”`;
}

/** FNV-1a in base 36. Fingerprints store it, so it must never change. */
export function digest(text: string, length: 4 | 6): string {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) {
    hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  }
  return (hash >>> 0).toString(36).padStart(length, '0').slice(-length);
}

/** An export repeats a few hundred values over thousands of rows. */
export function memoised<T>(read: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return text => {
    let value = known.get(text);
    if (value === undefined) known.set(text, (value = read(text)));
    return value;
  };
}
