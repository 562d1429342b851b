import ChartLine from 'lucide-react-native/icons/chart-line';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  ExerciseCard,
  ExerciseCardHeader
} from '@/components/exercises/exercise-card';
import { useNavigator } from '@/components/navigation/use-navigator';
import { Button } from '@/components/ui/button';
import { FixedBox } from '@/components/ui/fixed-box';
import { View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import type { Exercise } from '@/domain/exercises/exercise.types';
import type { DraftExercise } from '@/domain/lifting/draft.types';
import type { RecordRef } from '@/domain/time/stamp';
import type { WorkoutEditor } from '@/state/workout-editor';
import { useEntryCard } from '../hooks/use-entry-card';
import { SetColumns, SetRow } from './set-row';

interface EntryCardProps {
  editor: WorkoutEditor;
  workout: RecordRef;
  entryId: string;
  index: number;
  count: number;
}

const Header = memo(function Header({
  editor,
  entryId,
  index,
  count,
  exercise,
  lastSetId
}: EntryCardProps & { exercise: Exercise; lastSetId?: string }): ReactNode {
  const navigation = useNavigator();
  return (
    <ExerciseCardHeader
      exercise={exercise}
      index={index}
      count={count}
      onMove={(from, to) => editor.moveExercise(from, to)}
      onRemove={() => editor.removeExercise(entryId)}
      items={[
        {
          label: 'History and bests',
          icon: ChartLine,
          onPress: () =>
            navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })
        },
        ...(lastSetId
          ? [
              {
                label: 'Delete last set',
                icon: Minus,
                onPress: () => editor.removeSet(entryId, lastSetId)
              }
            ]
          : [])
      ]}
    />
  );
});

const AddSet = memo(function AddSet({
  editor,
  entryId
}: Pick<EntryCardProps, 'editor' | 'entryId'>): ReactNode {
  return (
    <Button
      variant="quiet"
      icon={Plus}
      label="Add set"
      onPress={() => editor.addSet(entryId)}
    />
  );
});

function Card({
  entry,
  ...props
}: EntryCardProps & { entry: DraftExercise }): ReactNode {
  const { editor, entryId } = props;
  const { exercise, unit, rows, hint } = useEntryCard(
    editor,
    props.workout,
    entry
  );
  return (
    <ExerciseCard name={exercise.name}>
      <Header
        {...props}
        exercise={exercise}
        lastSetId={entry.sets.at(-1)?.id}
      />
      {rows.length > 0 && <SetColumns kind={exercise.kind} unit={unit} />}
      {rows.map(row => (
        <SetRow
          key={row.set.id}
          {...row}
          editor={editor}
          entryId={entryId}
          kind={exercise.kind}
          unit={unit}
        />
      ))}
      {/* The hint shares this line, so that no row moves when it changes. */}
      <View className="flex-row items-center pr-3">
        <AddSet editor={editor} entryId={entryId} />
        <FixedBox className="h-12 flex-1">
          <Text
            compact
            variant="caption"
            tone="quiet"
            numberOfLines={2}
            className="text-right"
          >
            {hint}
          </Text>
        </FixedBox>
      </View>
    </ExerciseCard>
  );
}

/** One exercise in the editor. Only a change to that exercise draws it again. */
export const EntryCard = memo(function EntryCard(
  props: EntryCardProps
): ReactNode {
  const entry = useStore(props.editor.store, ({ draft }) =>
    draft?.exercises.find(({ id }) => id === props.entryId)
  );
  return entry && <Card {...props} entry={entry} />;
});
