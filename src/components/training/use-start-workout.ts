import type { WorkoutPlan } from '@/domain/lifting/draft';
import { startWorkout } from '@/state/draft.actions';
import { useApp } from '../hooks/use-app';
import { useNavigator } from '../navigation/use-navigator';
import { ask } from '../ui/question';

/** Starts a workout and opens it, or offers the one that is in progress. */
export function useStartWorkout(): (plan?: WorkoutPlan) => void {
  const app = useApp();
  const navigation = useNavigator();
  const open = (): void => navigation.navigate('ActiveWorkout');
  return plan => {
    // A second tap, after the first has already opened the workout.
    if (!navigation.isFocused()) return;
    if (startWorkout(app, plan)) return open();
    ask({
      title: 'A workout is in progress',
      message: 'Finish or discard it before you start another.',
      answers: [
        { label: 'Resume workout', variant: 'primary', onPress: open },
        { label: 'Cancel' }
      ]
    });
  };
}
