import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { ExercisePicker } from '@/components/exercises/exercise-picker';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { ask } from '@/components/ui/question';
import { Section } from '@/components/ui/section';
import { ShortList } from '@/components/ui/short-list';
import { Text } from '@/components/ui/text';
import {
  CATEGORY_LABELS,
  KIND_LABELS
} from '@/domain/exercises/exercise-labels';
import type { Exercise } from '@/domain/exercises/exercise.types';
import { canHold } from '@/domain/history-import/plan/exercise-matches';
import type { ExerciseMatch } from '@/domain/history-import/plan/plan.types';
import { countOf } from '@/lib/numbers';
import type { Choose } from '../hooks/use-add-history';

const LISTS = [
  {
    known: false,
    title: 'New exercises',
    first: 5,
    hint: 'These become custom exercises. Tap one to use an existing exercise instead.'
  },
  { known: true, title: 'Matched exercises', first: 3, hint: null }
];

function detailOf({ sets, exercise, known, chosen }: ExerciseMatch): string {
  const destination =
    known || chosen
      ? `Goes to ${exercise.name}`
      : `${CATEGORY_LABELS[exercise.category]} · ${KIND_LABELS[exercise.kind]}`;
  return `${countOf(sets, 'set')} · ${destination}`;
}

interface MatchListsProps {
  matches: ExerciseMatch[];
  onChoose: Choose;
}

/** Where each of the files' exercises goes, and a way to send it elsewhere. */
export function MatchLists({ matches, onChoose }: MatchListsProps): ReactNode {
  const [pointing, setPointing] = useState<ExerciseMatch | null>(null);

  function pointAt(exercise: Exercise): void {
    if (!pointing) return;
    const { key, name, timed } = pointing;
    if (canHold(exercise, timed))
      return onChoose('exerciseIds', key, exercise.id);
    ask({
      title: timed ? 'Choose a timed exercise' : 'Choose an exercise with reps',
      message: `${exercise.name} cannot hold the ${timed ? 'times' : 'reps'} logged under ${name}.`,
      answers: [{ label: 'OK' }]
    });
  }

  const row = (match: ExerciseMatch): ReactNode => (
    <ListRow
      key={match.key}
      title={match.name}
      detail={detailOf(match)}
      onPress={() => setPointing(match)}
      trailing={
        match.chosen && (
          <IconButton
            icon={Undo2}
            label={`Undo the choice for ${match.name}`}
            onPress={() => onChoose('exerciseIds', match.key, undefined)}
          />
        )
      }
    />
  );

  return (
    <>
      {LISTS.map(({ known, title, first, hint }) => {
        const items = matches.filter(match => match.known === known);
        return (
          items.length > 0 && (
            <Section key={title} title={title}>
              {hint && (
                <Text variant="small" tone="quiet" className="pt-3">
                  {hint}
                </Text>
              )}
              <ShortList items={items} first={first} noun={title.toLowerCase()}>
                {row}
              </ShortList>
            </Section>
          )
        );
      })}
      <ExercisePicker
        open={pointing !== null}
        title="Choose an exercise"
        onPick={pointAt}
        onClose={() => setPointing(null)}
      />
    </>
  );
}
