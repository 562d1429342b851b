import SearchX from 'lucide-react-native/icons/search-x';
import {
  memo,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode
} from 'react';
import { CATEGORY_LABELS } from '@/domain/exercises/exercise-labels';
import {
  compareNames,
  searchExercises
} from '@/domain/exercises/exercise-search';
import {
  CATEGORIES,
  type Category,
  type Exercise
} from '@/domain/exercises/exercise.types';
import { standingsByRecency } from '@/state/lifting.queries';
import { useLog } from '../hooks/use-log';
import { Button } from '../ui/button';
import { Chip, ChipGroup } from '../ui/chips';
import { EmptyState } from '../ui/empty-state';
import { LongList } from '../ui/long-list';
import { SearchField } from '../ui/search-field';
import { SectionHeading } from '../ui/section';
import { View } from '../ui/styled';

const RECENT_COUNT = 8;
/** Long enough for the typed letter to be drawn first. */
const SEARCH_DELAY_MS = 30;

interface ExerciseListProps {
  /** The picker lists recent exercises first, and leaves hidden ones out. */
  mode: 'library' | 'picker';
  renderRow: (exercise: Exercise) => ReactElement;
  /** Called with what was searched for and not found. */
  onCreate: (name: string) => void;
}

const section = (
  title: string,
  exercises: Exercise[]
): (string | Exercise)[] => (exercises.length > 0 ? [title, ...exercises] : []);

/** Apart from the search field, so that a keystroke need not wait for the rows. */
const Results = memo(function Results({
  mode,
  renderRow,
  onCreate,
  query,
  category
}: ExerciseListProps & {
  query: string;
  category: Category | null;
}): ReactNode {
  const log = useLog();
  const rows = useMemo(() => {
    const recentIds = standingsByRecency(log.liftStandings()).map(
      ({ exerciseId }) => exerciseId
    );
    const inGroup = log.exercises
      .all()
      .filter(
        exercise =>
          !exercise.deleted && (!category || exercise.category === category)
      );
    const found = query
      ? searchExercises(inGroup, query, recentIds)
      : inGroup.sort(compareNames);
    const shown = found.filter(({ hidden }) => !hidden);
    const title = query
      ? 'Matches'
      : category
        ? CATEGORY_LABELS[category]
        : 'All exercises';
    if (mode === 'library')
      return [
        ...section(title, shown),
        ...section(
          'Hidden',
          found.filter(({ hidden }) => hidden)
        )
      ];
    const recent = query
      ? []
      : recentIds
          .map(id => log.exercises.get(id))
          .filter(exercise => shown.includes(exercise))
          .slice(0, RECENT_COUNT);
    return [
      ...section('Recent', recent),
      ...section(
        title,
        shown.filter(exercise => !recent.includes(exercise))
      )
    ];
  }, [category, log, mode, query]);

  return (
    <LongList
      filter={`${category}:${query}`}
      data={rows}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeading spaced title={item} />
        ) : (
          renderRow(item)
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No exercise found"
          message="Try fewer words or another group, or add it as your own."
        >
          <Button
            label="Add it as a custom exercise"
            variant="secondary"
            onPress={() => onCreate(query)}
          />
        </EmptyState>
      }
    />
  );
});

export function ExerciseList(props: ExerciseListProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.trim()), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return (
    <View className="flex-1">
      <View className="gap-1 px-4 pt-2">
        <SearchField
          label="Search exercises"
          value={typed}
          onChange={setTyped}
        />
        <ChipGroup label="Group" scrolls>
          <Chip
            label="All"
            selected={!category}
            onPress={() => setCategory(null)}
          />
          {CATEGORIES.map(each => (
            <Chip
              key={each}
              label={CATEGORY_LABELS[each]}
              selected={each === category}
              onPress={() => setCategory(each === category ? null : each)}
            />
          ))}
        </ChipGroup>
      </View>
      <Results {...props} query={query} category={category} />
    </View>
  );
}
