import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { Exercise } from '@/domain/exercises/exercise.types';
import { deleteExercise, setExerciseHidden } from '@/state/exercise.actions';
import { useApp } from '../hooks/use-app';
import { useNavigator } from '../navigation/use-navigator';
import type { MenuItem } from '../ui/menu';
import { ask } from '../ui/question';

/** A built-in can only be hidden. A custom exercise can be edited or deleted. */
export function useExerciseMenu(): (exercise: Exercise) => {
  label: string;
  items: MenuItem[];
} {
  const app = useApp();
  const navigation = useNavigator();

  function askToDelete(exercise: Exercise): void {
    ask({
      title: `Delete ${exercise.name}?`,
      message:
        'It leaves the library and your templates. Its sets and bests stay in your history.',
      answers: [
        {
          label: 'Delete',
          variant: 'danger',
          onPress: () => deleteExercise(app, exercise)
        },
        { label: 'Cancel' }
      ]
    });
  }

  return exercise => {
    const { id, name, builtIn, hidden } = exercise;
    const items = builtIn
      ? [
          {
            label: hidden ? 'Unhide' : 'Hide',
            icon: hidden ? Eye : EyeOff,
            onPress: () => setExerciseHidden(app, exercise, !hidden)
          }
        ]
      : [
          {
            label: 'Edit',
            icon: Pencil,
            onPress: () =>
              navigation.navigate('ExerciseEditor', { exerciseId: id })
          },
          {
            label: 'Delete',
            icon: Trash,
            danger: true,
            onPress: () => askToDelete(exercise)
          }
        ];
    return { label: `${name} options`, items };
  };
}
