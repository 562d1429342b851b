import type { Note } from '@/domain/notes/note.types';
import type { App } from './app.types';
import { saveChange } from './saving';

/** A note with no text at all is not kept. */
export function saveNote(app: App, note: Note): boolean {
  const notes = [note];
  return saveChange(
    app,
    note.title + note.body === '' ? { remove: { notes } } : { save: { notes } }
  );
}
