import Trash from 'lucide-react-native/icons/trash';
import { memo, useCallback, useRef, useState, type ReactNode } from 'react';
import { type TextInput } from 'react-native';
import { FixedBox } from '@/components/ui/fixed-box';
import { Menu } from '@/components/ui/menu';
import { View } from '@/components/ui/styled';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import type { ExerciseKind } from '@/domain/exercises/exercise.types';
import type { DraftSet, SetField } from '@/domain/lifting/draft.types';
import {
  fieldsOf,
  problemOf,
  type SetValues
} from '@/domain/lifting/set-fields';
import type { WeightUnit } from '@/domain/units/units';
import type { WorkoutEditor } from '@/state/workout-editor';
import { SetCell } from './set-cell';
import { SetTick } from './set-tick';

const ROW = 'flex-row items-center gap-1';
const PREVIOUS = 'flex-[1.25]';

/** The placeholders come spread, so that an unchanged row is not drawn again. */
interface SetRowProps extends SetValues {
  editor: WorkoutEditor;
  entryId: string;
  set: DraftSet;
  number: number;
  kind: ExerciseKind;
  unit: WeightUnit;
  previous: string;
  isBest: boolean;
}

function fieldName(field: SetField, kind: ExerciseKind): string {
  if (field === 'weightKg')
    return kind === 'bodyweightReps' ? 'weight, added load' : 'weight';
  return field === 'reps' ? 'reps' : 'time';
}

export const SetColumns = memo(function SetColumns({
  kind,
  unit
}: Pick<SetRowProps, 'kind' | 'unit'>): ReactNode {
  const titles = {
    weightKg: kind === 'bodyweightReps' ? `+ ${unit}` : unit,
    reps: 'Reps',
    durationSec: 'Time'
  };
  const heading = {
    compact: true,
    variant: 'overline',
    tone: 'quiet'
  } as const;
  return (
    <View aria-hidden className={`${ROW} pr-14 pb-1`}>
      <Text {...heading} className="-mr-1 w-11 text-center">
        Set
      </Text>
      <Text {...heading} className={PREVIOUS}>
        Previous
      </Text>
      {fieldsOf(kind).map(field => (
        <Text key={field} {...heading} className="flex-1 text-center">
          {titles[field]}
        </Text>
      ))}
    </View>
  );
});

const SetNumber = memo(function SetNumber({
  number,
  onDelete
}: {
  number: number;
  onDelete: () => void;
}): ReactNode {
  return (
    <Menu
      label={`Set ${number} options`}
      items={[
        { label: 'Delete set', icon: Trash, danger: true, onPress: onDelete }
      ]}
      triggerClassName="-mr-1 h-11 w-11 items-center justify-center active:opacity-50"
    >
      <Text compact variant="strong">
        {number}
      </Text>
    </Menu>
  );
});

export const SetRow = memo(function SetRow({
  editor,
  entryId,
  set,
  number,
  kind,
  unit,
  previous,
  isBest,
  ...placeholders
}: SetRowProps): ReactNode {
  const weightInput = useRef<TextInput>(null);
  const countInput = useRef<TextInput>(null);
  const [focused, setFocused] = useState<SetField | null>(null);
  const remove = useCallback(
    () => editor.removeSet(entryId, set.id),
    [editor, entryId, set.id]
  );
  const type = useCallback(
    (field: SetField, text: string) =>
      editor.type(entryId, set.id, field, text),
    [editor, entryId, set.id]
  );

  const found = problemOf(set, kind, unit);
  // An emptied field, or half of a time, is no fault while it is being typed.
  const unfinished =
    found?.field === focused && (focused === 'durationSec' || !set.refused);
  const problem = unfinished ? null : found;

  const toggle = useCallback(() => {
    const missing = editor.toggleSet(entryId, set.id);
    if (missing)
      (missing === 'weightKg' ? weightInput : countInput).current?.focus();
  }, [editor, entryId, set.id]);

  return (
    <SwipeToDelete onDelete={remove}>
      <FixedBox className="h-12">
        <View className={`${ROW} pr-2`}>
          <SetNumber number={number} onDelete={remove} />
          <View className={`${PREVIOUS} items-start`}>
            {isBest ? (
              <Tag accent label="Best" />
            ) : (
              <Text compact variant="small" tone="quiet" numberOfLines={2}>
                {previous}
              </Text>
            )}
          </View>
          {fieldsOf(kind).map(field => (
            <SetCell
              key={field}
              label={`Set ${number} ${fieldName(field, kind)}`}
              field={field}
              unit={unit}
              value={set[field]}
              placeholder={placeholders[field]}
              refused={set.refused?.[field]}
              invalid={problem?.field === field}
              done={set.done}
              onType={type}
              onFocusChange={setFocused}
              input={field === 'weightKg' ? weightInput : countInput}
              next={field === 'weightKg' ? countInput : undefined}
            />
          ))}
          <SetTick
            label={`Set ${number} done`}
            done={set.done}
            onPress={toggle}
          />
        </View>
      </FixedBox>
      {problem && (
        <Text
          role="alert"
          variant="caption"
          tone="danger"
          className="pr-14 pb-1 pl-3 text-right"
        >
          {problem.message}
        </Text>
      )}
    </SwipeToDelete>
  );
});
