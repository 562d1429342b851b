import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useApp } from '@/components/hooks/use-app';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { ScreenHeader } from '@/components/navigation/screen-header';
import { DeletedRecord } from '@/components/training/deleted-record';
import { useStartWorkout } from '@/components/training/use-start-workout';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { View } from '@/components/ui/styled';
import { NotesSection, Subject } from '@/components/ui/subject';
import { planFromWorkout } from '@/domain/lifting/draft';
import { dayOf, minuteOf, refOf } from '@/domain/time/stamp';
import { formatDay, formatTimeOfDay } from '@/domain/time/time-format';
import { deleteActivity } from '@/state/history.actions';
import { LoggedExercises } from '../components/logged-exercises';
import { WorkoutFigures } from '../components/workout-figures';

export function WorkoutDetailScreen({
  navigation,
  route
}: ScreenProps<'WorkoutDetail'>): ReactNode {
  const app = useApp();
  const log = useLog();
  const start = useStartWorkout();
  const workout = log.workouts.find(route.params.workout);
  if (!workout) return <DeletedRecord kind="workout" />;

  const params = { workout: refOf(workout) };
  const remove = (): void => {
    if (deleteActivity(app, workout)) navigation.goBack();
  };
  return (
    <Screen>
      <ScreenHeader
        menu={{
          label: 'Workout options',
          items: [
            {
              label: 'Save as template',
              icon: ListChecks,
              onPress: () => navigation.navigate('TemplateEditor', params)
            },
            { label: 'Delete', icon: Trash, danger: true, onPress: remove }
          ]
        }}
      />
      <Subject
        name={formatDay(dayOf(workout), 'full')}
        detail={[
          `Started at ${formatTimeOfDay(minuteOf(workout))}`,
          workout.templateName
        ]
          .filter(Boolean)
          .join(' · ')}
      />
      <WorkoutFigures workout={workout} />
      <View className="flex-row gap-2">
        <Button
          grow
          variant="secondary"
          icon={Pencil}
          label="Edit"
          onPress={() => navigation.navigate('EditWorkout', params)}
        />
        <Button
          grow
          variant="secondary"
          icon={Repeat}
          label="Repeat"
          onPress={() => start(planFromWorkout(workout))}
        />
      </View>
      <NotesSection notes={workout.notes} />
      <LoggedExercises workout={workout} />
    </Screen>
  );
}
