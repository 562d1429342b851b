import type { FeatureScreens } from '@/components/navigation/routes';
import { ExerciseEditorScreen } from './screens/exercise-editor-screen';
import { LibraryScreen } from './screens/library-screen';

export const libraryScreens: FeatureScreens = {
  Library: {
    component: LibraryScreen,
    title: 'Exercise library',
    placement: 'page'
  },
  ExerciseEditor: {
    component: ExerciseEditorScreen,
    title: 'New exercise',
    placement: 'task'
  }
};
