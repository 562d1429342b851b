import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ExerciseList } from '@/components/exercises/exercise-list';
import { ExerciseRow } from '@/components/exercises/exercise-row';
import { useExerciseMenu } from '@/components/exercises/use-exercise-menu';
import type { ScreenProps } from '@/components/navigation/routes';
import { Button } from '@/components/ui/button';
import { Menu } from '@/components/ui/menu';
import { Screen } from '@/components/ui/screen';

export function LibraryScreen({
  navigation
}: ScreenProps<'Library'>): ReactNode {
  const menuFor = useExerciseMenu();
  const create = (name = ''): void =>
    navigation.navigate('ExerciseEditor', { name });
  return (
    <Screen
      scrolls={false}
      footer={
        <Button grow icon={Plus} label="Add custom exercise" onPress={create} />
      }
    >
      <ExerciseList
        mode="library"
        onCreate={create}
        renderRow={exercise => (
          <ExerciseRow
            exercise={exercise}
            onPress={() =>
              navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })
            }
            trailing={<Menu {...menuFor(exercise)} />}
          />
        )}
      />
    </Screen>
  );
}
