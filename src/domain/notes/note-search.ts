import { cachedPerObject } from '@/lib/collections';
import { foldText, wordsOf } from '@/lib/text-search';
import type { Note } from './note.types';

const searchableText = cachedPerObject(({ title, body }: Note) =>
  foldText(`${title}\n${body}`)
);

/** The notes that hold every word of the query, in their title or their text. */
export function searchNotes(notes: readonly Note[], query: string): Note[] {
  const wanted = wordsOf(query);
  return notes.filter(note =>
    wanted.every(word => searchableText(note).includes(word))
  );
}
