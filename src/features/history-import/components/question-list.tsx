import type { ReactNode } from 'react';
import { ChipsField } from '@/components/forms/field';
import { Section } from '@/components/ui/section';
import { View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import type {
  ImportChoices,
  Question
} from '@/domain/history-import/plan/plan.types';
import { roundTo } from '@/lib/numbers';
import type { Choose } from '../hooks/use-add-history';

const OPTIONS = {
  weightUnits: { kg: 'Kilograms', lb: 'Pounds' },
  distanceUnits: { km: 'Kilometres', mi: 'Miles' },
  weightMeanings: { load: 'Added load', bodyweight: 'My body weight' }
};

function wordingOf({ topic, fileName, exercise, largest, unit }: Question): {
  label: string;
  hint: string;
} {
  const most = [roundTo(largest, 2), unit].join(' ').trim();
  return topic === 'weightMeanings'
    ? { label: `Weight on ${exercise}`, hint: `The heaviest is ${most}.` }
    : {
        label: `${topic === 'weightUnits' ? 'Weights' : 'Distances'} in ${fileName}`,
        hint: `The file names no unit. ${exercise} goes up to ${most}.`
      };
}

interface QuestionListProps {
  questions: Question[];
  choices: ImportChoices;
  onChoose: Choose;
}

export function QuestionList({
  questions,
  choices,
  onChoose
}: QuestionListProps): ReactNode {
  if (questions.length === 0) return null;
  return (
    <Section title="Answer before adding">
      {questions.map(question => {
        const { topic, key } = question;
        const { label, hint } = wordingOf(question);
        return (
          <View key={topic + key} className="gap-1 border-b border-border py-3">
            <ChipsField
              label={label}
              options={OPTIONS[topic]}
              value={choices[topic][key] ?? null}
              onChange={answer => onChoose(topic, key, answer)}
            />
            <Text variant="small" tone="quiet">
              {hint}
            </Text>
          </View>
        );
      })}
    </Section>
  );
}
