import type { ReactNode } from 'react';
import {
  ExerciseCard,
  ExerciseCardHeader
} from '@/components/exercises/exercise-card';
import { NumberField } from '@/components/forms/entry-field';
import { useLog } from '@/components/hooks/use-log';
import { View } from '@/components/ui/styled';
import type { TemplateForm } from '../hooks/use-template-form';

interface TemplateItemCardProps {
  form: TemplateForm;
  index: number;
  submitted: boolean;
}

export function TemplateItemCard({
  form,
  index,
  submitted
}: TemplateItemCardProps): ReactNode {
  const log = useLog();
  const { items } = form.template;
  const item = items[index];
  const exercise = log.exercises.get(item.exerciseId);
  const weightLabel = `${exercise.kind === 'bodyweightReps' ? 'Added' : 'Weight'} (${log.settings().weightUnit})`;
  return (
    <ExerciseCard name={exercise.name}>
      <ExerciseCardHeader
        exercise={exercise}
        index={index}
        count={items.length}
        onMove={form.move}
        onRemove={() => form.remove(item.id)}
      />
      <View className="flex-row gap-2 px-3 pb-3">
        <NumberField
          grow
          label="Sets"
          entry={form.entryOf(item, 'targetSets')}
          submitted={submitted}
        />
        {exercise.kind !== 'time' && (
          <>
            <NumberField
              grow
              label="Reps"
              placeholder="Any"
              entry={form.entryOf(item, 'targetReps')}
              submitted={submitted}
            />
            <NumberField
              grow
              label={weightLabel}
              placeholder="Any"
              entry={form.entryOf(item, 'targetWeightKg')}
              submitted={submitted}
            />
          </>
        )}
      </View>
    </ExerciseCard>
  );
}
