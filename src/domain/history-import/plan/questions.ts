import type { ImportChoices, Question } from './plan.types';

export const NO_CHOICES: ImportChoices = {
  weightUnits: {},
  distanceUnits: {},
  weightMeanings: {},
  exerciseIds: {}
};

/** The choices with one answer given, or taken back with undefined. */
export function withChoice<Topic extends keyof ImportChoices>(
  choices: ImportChoices,
  topic: Topic,
  key: string,
  answer: ImportChoices[Topic][string]
): ImportChoices {
  return { ...choices, [topic]: { ...choices[topic], [key]: answer } };
}

export function unanswered(
  questions: Question[],
  choices: ImportChoices
): Question[] {
  return questions.filter(({ topic, key }) => !choices[topic][key]);
}

/** Why nothing can be added while this question is open. */
export function refusalFor(open: Question): string {
  return {
    weightUnits: `${open.fileName} names no weight unit. Choose kg or lb.`,
    distanceUnits: `${open.fileName} names no distance unit. Choose km or mi.`,
    weightMeanings: `Choose whether the weight on ${open.exercise} is added load or body weight.`
  }[open.topic];
}

export interface Questions {
  /** Asks once per topic and key, keeping the largest value as the example. */
  ask(question: Question): void;
  /** Units first, since the other questions quote them. */
  list(): Question[];
}

export function createQuestions(): Questions {
  const asked: Record<Question['topic'], Map<string, Question>> = {
    weightUnits: new Map(),
    distanceUnits: new Map(),
    weightMeanings: new Map()
  };
  return {
    ask(question) {
      const { topic, key, largest } = question;
      const before = asked[topic].get(key);
      if (!before || largest > before.largest) asked[topic].set(key, question);
    },
    list: () => Object.values(asked).flatMap(topic => [...topic.values()])
  };
}
