import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { View } from '@/components/ui/styled';
import { Subject } from '@/components/ui/subject';
import { Text } from '@/components/ui/text';
import { unanswered } from '@/domain/history-import/plan/questions';
import { countOf } from '@/lib/numbers';
import { MatchLists } from '../components/match-lists';
import { PreviewSummary } from '../components/preview-summary';
import { QuestionList } from '../components/question-list';
import { ReasonList } from '../components/reason-list';
import { SourceGuide } from '../components/source-guide';
import { useAddHistory } from '../hooks/use-add-history';
import { additionsOf } from '../plan-wording';

export function AddHistoryScreen(): ReactNode {
  const { preview, choices, progress, pick, choose, add } = useAddHistory();
  const additions = preview && additionsOf(preview.plan);
  const open = unanswered(preview?.plan.questions ?? [], choices).length;

  const footer = progress ? (
    <View className="min-h-12 flex-1 justify-center">
      <ProgressBar {...progress} />
    </View>
  ) : open > 0 ? (
    <>
      <Text variant="medium" className="flex-1 self-center">
        {countOf(open, 'question')} to answer
      </Text>
      <Button grow disabled label="Add" onPress={add} />
    </>
  ) : additions ? (
    <Button grow label={`Add ${additions}`} onPress={add} />
  ) : (
    <Button
      grow
      label={preview ? 'Choose other files' : 'Choose files'}
      onPress={pick}
    />
  );
  const refusals = (
    <ReasonList
      title="Cannot be added"
      noun="files"
      first={3}
      tone="danger"
      items={preview?.refusals ?? []}
    />
  );

  if (!preview || preview.sources.length === 0) {
    return (
      <Screen key="pick" footer={footer}>
        <Subject
          name="Bring your training in"
          detail="Earlier workouts and runs count towards your bests and charts. You see a preview first, and nothing in your log is replaced."
        />
        {refusals}
        <SourceGuide />
      </Screen>
    );
  }
  const { sources, plan } = preview;
  return (
    <Screen key="preview" footer={footer}>
      <PreviewSummary sources={sources} plan={plan} />
      {refusals}
      <QuestionList
        questions={plan.questions}
        choices={choices}
        onChoose={choose}
      />
      <ReasonList
        title="Left out"
        noun="reasons"
        first={Infinity}
        items={plan.omissions}
      />
      <MatchLists matches={plan.matches} onChoose={choose} />
      {additions ? (
        <Button label="Choose other files" variant="secondary" onPress={pick} />
      ) : null}
    </Screen>
  );
}
