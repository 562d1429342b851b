import type { FeatureScreens } from '@/components/navigation/routes';
import { ActiveWorkoutScreen } from './screens/active-workout-screen';
import { EditWorkoutScreen } from './screens/edit-workout-screen';
import { WorkoutDetailScreen } from './screens/workout-detail-screen';
import { WorkoutSummaryScreen } from './screens/workout-summary-screen';

export const workoutScreens: FeatureScreens = {
  ActiveWorkout: {
    component: ActiveWorkoutScreen,
    title: 'Active workout',
    placement: 'task'
  },
  EditWorkout: {
    component: EditWorkoutScreen,
    title: 'Edit workout',
    placement: 'task'
  },
  WorkoutSummary: {
    component: WorkoutSummaryScreen,
    title: 'Summary',
    placement: 'task'
  },
  WorkoutDetail: {
    component: WorkoutDetailScreen,
    title: 'Workout',
    placement: 'page'
  }
};
