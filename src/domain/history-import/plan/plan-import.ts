import type { Exercise } from '@/domain/exercises/exercise.types';
import { dayOf } from '@/domain/time/stamp';
import { sumOf } from '@/lib/numbers';
import { stageOf, type Pacer } from '@/lib/pacer';
import type { ImportContext } from '../source.types';
import type { Findings } from './findings.types';
import { createOmissions } from './omissions';
import { planRuns } from './plan-runs';
import { planWorkouts } from './plan-workouts';
import type { ImportChoices, ImportPlan } from './plan.types';
import { createQuestions } from './questions';

/** The records that some findings become, given the user's choices so far. */
export async function planImport(
  findings: Findings,
  library: readonly Exercise[],
  choices: ImportChoices,
  context: ImportContext,
  pacer: Pacer
): Promise<ImportPlan> {
  const { knownWorkouts, knownRuns } = findings;
  const questions = createQuestions();
  const omissions = createOmissions(findings.skipped);
  const planning = { ...context, choices, questions, omissions };

  const { added, grown, matches } = await planWorkouts(
    findings.workouts,
    library,
    planning,
    stageOf(pacer, 0, 0.9)
  );
  const runs = await planRuns(findings, planning, stageOf(pacer, 0.9, 1));
  const workouts = [...added, ...grown];
  const days = [
    ...workouts,
    ...runs.map(({ run }) => run),
    ...knownWorkouts,
    ...knownRuns
  ]
    .map(dayOf)
    .sort((a, b) => a - b);

  return {
    exercises: matches
      .filter(match => !match.known && !match.chosen)
      .map(match => match.exercise),
    workouts,
    runs,
    counts: {
      workouts: added.length,
      sets: sumOf(matches, match => match.sets),
      grownWorkouts: grown.length,
      knownWorkouts: knownWorkouts.length,
      knownRuns: knownRuns.length
    },
    days:
      days.length > 0 ? { first: days[0], last: days[days.length - 1] } : null,
    matches: matches.sort((a, b) => b.sets - a.sets),
    omissions: omissions.list(),
    questions: questions.list()
  };
}
