import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren, ReactNode } from 'react';
import type { Exercise } from '@/domain/exercises/exercise.types';
import { Menu, type MenuItem } from '../ui/menu';
import { DragGrip, moveItems } from '../ui/reorder-list';
import { View } from '../ui/styled';
import { Text } from '../ui/text';

/** An exercise in a workout or a template that is being edited. */
export function ExerciseCard({
  name,
  children
}: PropsWithChildren<{ name: string }>): ReactNode {
  return (
    <View className="pb-3">
      <View
        role="group"
        aria-label={name}
        className="overflow-hidden rounded-lg border border-border bg-card"
      >
        {children}
      </View>
    </View>
  );
}

interface ExerciseCardHeaderProps {
  exercise: Exercise;
  index: number;
  count: number;
  onMove: (from: number, to: number) => void;
  onRemove: () => void;
  items?: MenuItem[];
}

export function ExerciseCardHeader({
  exercise: { name, kind },
  index,
  count,
  onMove,
  onRemove,
  items = []
}: ExerciseCardHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center pr-2 pl-3">
      <View className="flex-1 py-2">
        <Text role="heading" variant="strong">
          {name}
        </Text>
        {kind === 'bodyweightReps' && (
          <Text variant="caption" tone="quiet">
            Added load is optional
          </Text>
        )}
      </View>
      {count > 1 && <DragGrip name={name} />}
      <Menu
        label={`${name} options`}
        items={[
          ...moveItems(index, count, onMove),
          ...items,
          {
            label: 'Remove exercise',
            icon: Trash,
            danger: true,
            onPress: onRemove
          }
        ]}
      />
    </View>
  );
}
