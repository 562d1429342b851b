import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { LimitedTextField } from '@/components/forms/limited-text-field';
import { useFormExit } from '@/components/forms/use-form-exit';
import { useApp } from '@/components/hooks/use-app';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { ScreenHeader } from '@/components/navigation/screen-header';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { MAX_LENGTH } from '@/domain/limits';
import type { Note } from '@/domain/notes/note.types';
import { saveNote } from '@/state/note.actions';
import { deleteWithUndo } from '@/state/saving';

/** Saves on every keystroke, so it asks before leaving only if a write failed. */
export function NoteEditorScreen({
  route: { params }
}: ScreenProps<'NoteEditor'>): ReactNode {
  const app = useApp();
  const log = useLog();
  const { clock, newId } = app.services;
  const [note, setNote] = useState(
    (): Note =>
      log.notes().find(({ id }) => id === params?.noteId) ?? {
        id: newId(),
        title: '',
        body: '',
        createdAt: clock.now(),
        updatedAt: clock.now()
      }
  );
  const [unsaved, setUnsaved] = useState(false);
  const { submit } = useFormExit(unsaved);

  function change(fields: Partial<Note>): void {
    const next = { ...note, ...fields, updatedAt: clock.now() };
    setNote(next);
    setUnsaved(!saveNote(app, next));
  }

  const remove = (): boolean =>
    note.title + note.body === '' ||
    deleteWithUndo(app, 'Note deleted', { notes: [note] });
  return (
    <Screen
      footer={
        <Button
          grow
          label="Done"
          onPress={() => submit(() => !unsaved || saveNote(app, note))}
        />
      }
    >
      <ScreenHeader
        menu={{
          label: 'Note options',
          items: [
            {
              label: 'Delete',
              icon: Trash,
              danger: true,
              onPress: () => submit(remove)
            }
          ]
        }}
      />
      <LimitedTextField
        label="Title"
        limit={MAX_LENGTH.noteTitle}
        value={note.title}
        onChange={title => change({ title })}
        autoFocus={!params}
      />
      <LimitedTextField
        label="Text"
        multiline
        placeholder="Saved as you type"
        limit={MAX_LENGTH.noteBody}
        value={note.body}
        onChange={body => change({ body })}
        style={{ minHeight: 280 }}
      />
    </Screen>
  );
}
