import { useMemo, useState, type ReactNode } from 'react';
import { useExerciseMenu } from '@/components/exercises/use-exercise-menu';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { ScreenHeader } from '@/components/navigation/screen-header';
import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { Subject } from '@/components/ui/subject';
import {
  CATEGORY_LABELS,
  KIND_LABELS
} from '@/domain/exercises/exercise-labels';
import { marksOf, type Metric } from '@/domain/lifting/lift-bests';
import {
  explainEstimate,
  formatLift,
  formatMetric,
  metricLabel
} from '@/domain/lifting/lift-format';
import { refOf, type RecordRef } from '@/domain/time/stamp';
import { formatDateOf } from '@/domain/time/time-format';
import { standingFor } from '@/state/lifting.queries';
import { HeadlineBest } from '../components/headline-best';
import { LiftChart } from '../components/lift-chart';
import { BestSet, RecordHistory } from '../components/lift-records';
import { MusclesWorked } from '../components/muscles-worked';
import { RecentSets } from '../components/recent-sets';
import { RepTable } from '../components/rep-table';

const BODYWEIGHT_VIEWS = { mostReps: 'Most reps', e1rm: 'Added load' };

export function ExerciseDetailScreen({
  navigation,
  route
}: ScreenProps<'ExerciseDetail'>): ReactNode {
  const log = useLog();
  const menuFor = useExerciseMenu();
  const [chosen, setChosen] = useState<Metric>();
  const { exerciseId } = route.params;
  const sessions = useMemo(() => log.sessions(exerciseId), [exerciseId, log]);
  const exercise = log.exercises.get(exerciseId);
  const { name, kind, category } = exercise;
  const standing = standingFor(log, exerciseId);
  const marks = marksOf(standing, kind);
  const best = marks.find(({ metric }) => metric === chosen) ?? marks.at(0);
  const unit = log.settings().weightUnit;
  const onOpen = (workout: RecordRef): void =>
    navigation.navigate('WorkoutDetail', { workout: refOf(workout) });

  const shared = { exercise, sessions, unit, onOpen };
  const status = exercise.deleted ? 'Deleted' : exercise.hidden && 'Hidden';
  const lift = best?.mark.lift;

  return (
    <Screen>
      <ScreenHeader menu={exercise.deleted ? undefined : menuFor(exercise)} />
      <Subject
        name={name}
        detail={[CATEGORY_LABELS[category], KIND_LABELS[kind], status]
          .filter(Boolean)
          .join(' · ')}
      />
      {!standing && (
        <Banner
          title="No sets yet"
          message="Tick a set of this exercise in a workout, and its chart and bests appear here."
        />
      )}
      {standing && kind === 'weightReps' && !standing.e1rm && (
        <Banner
          title="No estimate yet"
          message="An estimated one-rep max needs a set of 1 to 12 reps with weight. Above 12 reps the formula is not reliable."
        />
      )}
      {best && (
        <>
          {kind === 'bodyweightReps' && standing?.e1rm && (
            <Segmented<Metric>
              label="Best"
              options={BODYWEIGHT_VIEWS}
              value={best.metric}
              onChange={setChosen}
            />
          )}
          <HeadlineBest
            label={
              best.metric === 'e1rm' && kind === 'weightReps'
                ? 'Best estimated 1RM'
                : metricLabel(best.metric, kind)
            }
            value={formatMetric(best.metric, best.mark.value, unit)}
            source={[
              lift?.[0] && formatLift(lift, kind, unit),
              formatDateOf(best.mark)
            ]
              .filter(Boolean)
              .join(' · ')}
            method={
              best.metric === 'e1rm' && lift
                ? explainEstimate(lift, unit)
                : undefined
            }
            onPress={() => onOpen(best.mark)}
          />
          <LiftChart {...shared} metric={best.metric} />
          <BestSet {...shared} metric={best.metric} />
        </>
      )}
      {standing && <RecentSets {...shared} />}
      {best && (
        <>
          <RecordHistory {...shared} metric={best.metric} />
          <RepTable
            {...shared}
            metric={best.metric}
            estimateKg={standing?.e1rm?.value}
          />
        </>
      )}
      <MusclesWorked exercise={exercise} />
    </Screen>
  );
}
