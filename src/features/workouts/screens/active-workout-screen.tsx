import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useApp } from '@/components/hooks/use-app';
import type { ScreenProps } from '@/components/navigation/routes';
import { ScreenHeader } from '@/components/navigation/screen-header';
import { ask } from '@/components/ui/question';
import { totalsOf } from '@/domain/lifting/workout-totals';
import { refOf } from '@/domain/time/stamp';
import {
  discardWorkout,
  finishWorkout,
  liveEditor
} from '@/state/draft.actions';
import { EditorScreen } from '../components/editor-screen';
import { WorkoutTimers } from '../components/workout-timers';

export function ActiveWorkoutScreen({
  navigation
}: ScreenProps<'ActiveWorkout'>): ReactNode {
  const app = useApp();
  const [editor] = useState(() => liveEditor(app));
  const back = { label: 'Back to workout' };
  const discard = {
    label: 'Discard',
    variant: 'danger',
    onPress: () => discardWorkout(app) && navigation.goBack()
  } as const;

  function save(): void {
    const workout = finishWorkout(app);
    if (workout)
      navigation.replace('WorkoutSummary', { workout: refOf(workout) });
  }

  function finish(): void {
    const { draft } = editor.store.getState();
    if (!draft || !editor.check()) return;
    if (totalsOf(draft).doneSets > 0) return save();
    ask({
      title: 'No set is ticked as done',
      message: 'Only done sets count towards bests and statistics.',
      answers: [{ label: 'Keep in history', onPress: save }, discard, back]
    });
  }

  function askToDiscard(): void {
    ask({
      title: 'Discard this workout?',
      message: 'Its sets and notes will be lost.',
      answers: [discard, back]
    });
  }

  return (
    <>
      <ScreenHeader
        menu={{
          label: 'Workout options',
          items: [
            {
              label: 'Discard workout',
              icon: Trash,
              danger: true,
              onPress: askToDiscard
            }
          ]
        }}
      />
      <EditorScreen
        editor={editor}
        pinned={<WorkoutTimers />}
        action={{ label: 'Finish', onPress: finish }}
      />
    </>
  );
}
