import type { ReactNode } from 'react';
import { ExerciseFields } from '@/components/exercises/exercise-fields';
import { useExerciseForm } from '@/components/exercises/use-exercise-form';
import { useFormExit } from '@/components/forms/use-form-exit';
import { useApp } from '@/components/hooks/use-app';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { ScreenHeader } from '@/components/navigation/screen-header';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/state/toast.actions';

export function ExerciseEditorScreen({
  route: { params }
}: ScreenProps<'ExerciseEditor'>): ReactNode {
  const app = useApp();
  const log = useLog();
  const isNew = 'name' in params;
  const form = useExerciseForm(
    isNew ? params.name : log.exercises.get(params.exerciseId)
  );
  const { submit } = useFormExit(form.changed);

  function save(): boolean {
    const saved = form.save();
    // In a list this long, the new row is unlikely to be in view.
    if (saved && isNew) showToast(app, { message: `${saved.name} added` });
    return saved !== null;
  }

  return (
    <Screen footer={<Button grow label="Save" onPress={() => submit(save)} />}>
      <ScreenHeader title={isNew ? undefined : 'Edit exercise'} />
      <ExerciseFields form={form} />
    </Screen>
  );
}
