import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ExercisePicker } from '@/components/exercises/exercise-picker';
import { NotesField } from '@/components/forms/limited-text-field';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ReorderList } from '@/components/ui/reorder-list';
import { Screen } from '@/components/ui/screen';
import { refOf } from '@/domain/time/stamp';
import type { WorkoutEditor } from '@/state/workout-editor';
import { EntryCard } from './entry-card';

interface EditorScreenProps {
  editor: WorkoutEditor;
  /** Stays above the list. */
  pinned?: ReactNode;
  /** Scrolls with the list. */
  header?: ReactElement;
  action: { label: string; onPress: () => void };
}

function Notes({ editor }: { editor: WorkoutEditor }): ReactNode {
  const notes = useStore(editor.store, ({ draft }) => draft?.notes ?? '');
  return <NotesField value={notes} onChange={text => editor.setNotes(text)} />;
}

/** The one editor, for live, past and backdated workouts. */
export function EditorScreen({
  editor,
  pinned,
  header,
  action
}: EditorScreenProps): ReactNode {
  const workout = useStore(
    editor.store,
    useShallow(({ draft }) => draft && refOf(draft))
  );
  const ids = useStore(
    editor.store,
    useShallow(({ draft }) => draft?.exercises.map(({ id }) => id) ?? [])
  );
  const [picking, setPicking] = useState(false);
  useEffect(() => () => editor.close(), [editor]);
  if (!workout) return <Screen />;

  return (
    <Screen
      scrolls={false}
      footer={
        <>
          <Button
            grow
            label="Add exercise"
            variant={ids.length > 0 ? 'secondary' : 'primary'}
            onPress={() => setPicking(true)}
          />
          <Button
            grow
            {...action}
            variant={ids.length > 0 ? 'primary' : 'secondary'}
          />
        </>
      }
    >
      {pinned}
      <ReorderList
        data={ids}
        onReorder={({ from, to }) => editor.moveExercise(from, to)}
        renderItem={({ item, index }) => (
          <EntryCard
            editor={editor}
            workout={workout}
            entryId={item}
            index={index}
            count={ids.length}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={Dumbbell}
            title="No exercises yet"
            message="Add one, then tick each set as you do it."
          />
        }
        ListFooterComponent={<Notes editor={editor} />}
      />
      <ExercisePicker
        open={picking}
        onPick={({ id }) => editor.addExercise(id)}
        onClose={() => setPicking(false)}
      />
    </Screen>
  );
}
