import { useState, type ReactNode } from 'react';
import { DateField } from '@/components/forms/date-field';
import { EntryField, NumberField } from '@/components/forms/entry-field';
import { useFormExit } from '@/components/forms/use-form-exit';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { ScreenHeader } from '@/components/navigation/screen-header';
import { View } from '@/components/ui/styled';
import { formatTimeOfDay } from '@/domain/time/time-format';
import { EditorScreen } from '../components/editor-screen';
import { usePastWorkoutForm } from '../hooks/use-past-workout-form';

export function EditWorkoutScreen({
  route: { params }
}: ScreenProps<'EditWorkout'>): ReactNode {
  const log = useLog();
  const [workout] = useState(() => params && log.workouts.find(params.workout));
  const form = usePastWorkoutForm(workout);
  const { submitted, submit } = useFormExit(form.changed);
  return (
    <>
      <ScreenHeader title={workout ? undefined : 'Past workout'} />
      <EditorScreen
        editor={form.editor}
        action={{ label: 'Save', onPress: () => submit(form.save) }}
        header={
          <View className="gap-4 pt-2 pb-4">
            <DateField value={form.day} onChange={form.setDay} />
            <View className="flex-row gap-3">
              <EntryField
                grow
                label="Start time"
                hint="24-hour, like 1830"
                entry={form.time}
                tidy={formatTimeOfDay}
                submitted={submitted}
              />
              <NumberField
                grow
                label="Duration (min)"
                entry={form.minutes}
                submitted={submitted}
              />
            </View>
          </View>
        }
      />
    </>
  );
}
