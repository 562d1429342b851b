import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { ExerciseKind } from '@/domain/exercises/exercise.types';
import { describeEstimate, formatSet } from '@/domain/lifting/lift-format';
import type { LiftSet } from '@/domain/lifting/workout.types';
import { useSettings } from '../hooks/use-log';
import { Icon } from '../ui/icon';
import { Pressable, View } from '../ui/styled';
import { Tag } from '../ui/tag';
import { Text } from '../ui/text';

interface SetGroupProps {
  title: string;
  sets: readonly LiftSet[];
  kind: ExerciseKind;
  /** The sets that hold a best. */
  records?: ReadonlySet<unknown>;
  onPress: () => void;
}

/** Saved sets, each with its estimate or the reason that it has none. */
export function SetGroup({
  title,
  sets,
  kind,
  records,
  onPress
}: SetGroupProps): ReactNode {
  const { weightUnit } = useSettings();
  return (
    <View
      role="group"
      aria-label={title}
      className="border-b border-border pb-3"
    >
      <Pressable
        role="button"
        aria-label={title}
        onPress={onPress}
        className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-50"
      >
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <Icon glyph={ChevronRight} tone="quiet" size={18} />
      </Pressable>
      {sets.map((set, index) => (
        <View
          key={index}
          accessible
          className="min-h-7 flex-row items-center gap-2"
        >
          <Text variant="small" tone="quiet" className="min-w-5">
            {index + 1}
          </Text>
          <Text tone={set.done ? 'ink' : 'quiet'}>
            {formatSet(set, kind, weightUnit)}
          </Text>
          {records?.has(set) && <Tag accent label="Best" />}
          <Text variant="small" tone="quiet" className="flex-1 text-right">
            {describeEstimate(set, kind, weightUnit)}
          </Text>
        </View>
      ))}
    </View>
  );
}
