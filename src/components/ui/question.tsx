import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { Button, type ButtonVariant } from './button';
import { Dialog } from './dialog';

interface Answer {
  label: string;
  variant?: ButtonVariant;
  onPress?: () => void;
}

interface Question {
  title: string;
  message: string;
  /** The last one is the safe answer, which Back also gives. */
  answers: Answer[];
}

const useQuestion = create<{ question: Question | null }>(() => ({
  question: null
}));

export function ask(question: Question): void {
  Keyboard.dismiss();
  useQuestion.setState({ question });
}

function give(answer: Answer): void {
  // A second tap may land before the dialog is gone.
  if (!useQuestion.getState().question?.answers.includes(answer)) return;
  useQuestion.setState({ question: null });
  answer.onPress?.();
}

/** Shows whatever `ask` asks. */
export function QuestionHost(): ReactNode {
  const { question } = useQuestion();
  // Android can end the screens and keep the process, and answers need screens.
  useEffect(() => () => useQuestion.setState({ question: null }), []);
  if (!question) return null;
  const { title, message, answers } = question;
  return (
    <Dialog
      key={title}
      title={title}
      message={message}
      onDismiss={() => give(answers[answers.length - 1])}
    >
      {answers.map(answer => (
        <Button
          key={answer.label}
          label={answer.label}
          variant={answer.variant ?? 'secondary'}
          onPress={() => give(answer)}
        />
      ))}
    </Dialog>
  );
}
