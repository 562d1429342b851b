import { useState } from 'react';
import {
  useNumberEntries,
  type NumberEntry
} from '@/components/forms/use-entry';
import { useApp } from '@/components/hooks/use-app';
import { useSettings } from '@/components/hooks/use-log';
import type { Routes } from '@/components/navigation/routes';
import { RANGES } from '@/domain/limits';
import type { Template, TemplateItem } from '@/domain/templates/template.types';
import { itemsOfWorkout } from '@/domain/templates/templates';
import {
  loadRule,
  REPS_RULE,
  type NumberRule
} from '@/domain/units/number-input';
import { moveItem } from '@/lib/collections';
import type { App } from '@/state/app.types';
import { showProblem } from '@/state/toast.actions';

const USUAL_SETS = 3;

type Target = 'targetSets' | 'targetReps' | 'targetWeightKg';

export interface TemplateForm {
  template: Template;
  setName: (name: string) => void;
  add: (exerciseId: string) => void;
  move: (from: number, to: number) => void;
  remove: (itemId: string) => void;
  entryOf: (item: TemplateItem, target: Target) => NumberEntry;
  changed: boolean;
  /** The template as entered. If it is not valid, tells the user and gives false. */
  toTemplate: () => Template | false;
}

function startingTemplate(
  { log, services }: App,
  params: Routes['TemplateEditor']
): Template {
  const saved = log.templates().find(({ id }) => id === params?.templateId);
  if (saved) return saved;
  const workout = params?.workout && log.workouts.find(params.workout);
  const items = workout
    ? itemsOfWorkout(workout, services.newId).filter(
        item => !log.exercises.get(item.exerciseId).deleted
      )
    : [];
  const now = services.clock.now();
  return {
    id: services.newId(),
    name: '',
    items,
    createdAt: now,
    updatedAt: now
  };
}

export function useTemplateForm(
  params: Routes['TemplateEditor']
): TemplateForm {
  const app = useApp();
  const [initial] = useState(() => startingTemplate(app, params));
  const [template, setTemplate] = useState(initial);
  // Held here and not in the rows, which the list remounts when they move.
  const targets = useNumberEntries();
  const rules: Record<Target, NumberRule> = {
    targetSets: { range: RANGES.targetSets, whole: true, required: true },
    targetReps: REPS_RULE,
    targetWeightKg: loadRule(useSettings().weightUnit)
  };
  const setItems = (change: (items: TemplateItem[]) => TemplateItem[]): void =>
    setTemplate(now => ({ ...now, items: change(now.items) }));

  function entryOf(item: TemplateItem, target: Target): NumberEntry {
    return targets.entryOf(`${item.id} ${target}`, item[target], rules[target]);
  }

  function toTemplate(): Template | false {
    const name = template.name.trim();
    if (!name) return showProblem(app, 'Give the template a name first');
    if (template.items.length === 0)
      return showProblem(app, 'Add at least one exercise first');
    const items: TemplateItem[] = [];
    for (const item of template.items) {
      const targetSets = entryOf(item, 'targetSets').value;
      const targetReps = entryOf(item, 'targetReps').value;
      const targetWeightKg = entryOf(item, 'targetWeightKg').value;
      if (
        !targetSets ||
        targetReps === undefined ||
        targetWeightKg === undefined
      ) {
        return showProblem(
          app,
          `Correct the targets of ${app.log.exercises.get(item.exerciseId).name} first`
        );
      }
      items.push({ ...item, targetSets, targetReps, targetWeightKg });
    }
    return { ...template, name, items, updatedAt: app.services.clock.now() };
  }

  return {
    template,
    setName: name => setTemplate({ ...template, name }),
    add(exerciseId) {
      const item = {
        id: app.services.newId(),
        exerciseId,
        targetSets: USUAL_SETS,
        targetReps: null,
        targetWeightKg: null
      };
      setItems(items => [...items, item]);
    },
    move: (from, to) => setItems(items => moveItem(items, from, to)),
    remove: itemId =>
      setItems(items => items.filter(({ id }) => id !== itemId)),
    entryOf,
    changed: template !== initial || targets.changed,
    toTemplate
  };
}
