import type { FeatureScreens } from '@/components/navigation/routes';
import { ExerciseDetailScreen } from './screens/exercise-detail-screen';
import { ProgressScreen } from './screens/progress-screen';
import { RunDistanceScreen } from './screens/run-distance-screen';

export const progressScreens: FeatureScreens = {
  Progress: { component: ProgressScreen, title: 'Progress', placement: 'tab' },
  ExerciseDetail: {
    component: ExerciseDetailScreen,
    title: 'Exercise',
    placement: 'page'
  },
  RunDistance: {
    component: RunDistanceScreen,
    title: 'Run bests',
    placement: 'page'
  }
};
