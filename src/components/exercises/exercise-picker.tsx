import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Exercise } from '@/domain/exercises/exercise.types';
import { askToDropChanges } from '../forms/use-form-exit';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { View } from '../ui/styled';
import { ExerciseFields } from './exercise-fields';
import { ExerciseList } from './exercise-list';
import { ExerciseRow } from './exercise-row';
import { useExerciseForm } from './use-exercise-form';

interface ExercisePickerProps {
  open: boolean;
  title?: string;
  /** Followed by `onClose`. */
  onPick: (exercise: Exercise) => void;
  onClose: () => void;
}

const FOOTER = 'flex-row gap-2 border-t border-border px-4 py-3';

interface NewExerciseProps {
  name: string;
  onSaved: (exercise: Exercise) => void;
  onCancel: () => void;
}

function NewExercise({ name, onSaved, onCancel }: NewExerciseProps): ReactNode {
  const form = useExerciseForm(name);
  const save = (): void => {
    const saved = form.save();
    if (saved) onSaved(saved);
  };
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 16, padding: 16, paddingTop: 0 }}
      >
        <ExerciseFields form={form} />
      </ScrollView>
      <View className={FOOTER}>
        <Button
          grow
          label="Cancel"
          variant="secondary"
          onPress={() =>
            form.changed ? askToDropChanges(onCancel) : onCancel()
          }
        />
        <Button grow label="Save" onPress={save} />
      </View>
    </>
  );
}

function AddCustom({ onPress }: { onPress: () => void }): ReactNode {
  // Above a keyboard there is only room for the matches.
  if (useKeyboardState(({ isVisible }) => isVisible)) return null;
  return (
    <View className={FOOTER}>
      <Button
        grow
        label="Add custom exercise"
        variant="secondary"
        icon={Plus}
        onPress={onPress}
      />
    </View>
  );
}

/** The library in picker mode, where a custom exercise can be added too. */
export function ExercisePicker({
  open,
  title = 'Add exercise',
  onPick,
  onClose
}: ExercisePickerProps): ReactNode {
  const [newName, setNewName] = useState<string | null>(null);
  const creating = newName !== null;

  function close(): void {
    setNewName(null);
    onClose();
  }

  function pick(exercise: Exercise): void {
    // A second tap can land while the sheet slides away.
    if (open) onPick(exercise);
    close();
  }

  return (
    <Sheet
      tall
      open={open}
      guarded={creating}
      title={creating ? 'New exercise' : title}
      onClose={creating ? () => askToDropChanges(close) : close}
    >
      {creating ? (
        <NewExercise
          name={newName}
          onSaved={pick}
          onCancel={() => setNewName(null)}
        />
      ) : (
        <>
          <ExerciseList
            mode="picker"
            onCreate={setNewName}
            renderRow={exercise => (
              <ExerciseRow
                exercise={exercise}
                pressIcon={Plus}
                onPress={() => pick(exercise)}
              />
            )}
          />
          <AddCustom onPress={() => setNewName('')} />
        </>
      )}
    </Sheet>
  );
}
