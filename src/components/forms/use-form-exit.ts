import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useNavigator } from '../navigation/use-navigator';
import { ask } from '../ui/question';

export function askToDropChanges(onDrop: () => void): void {
  ask({
    title: 'Discard changes?',
    message: 'What you have entered here has not been saved.',
    answers: [
      { label: 'Discard changes', variant: 'danger', onPress: onDrop },
      { label: 'Keep editing' }
    ]
  });
}

interface FormExit {
  /** Whether the user has tried to save. */
  submitted: boolean;
  /**
   * Runs `save`, and if it reports success, leaves without a question: back, or
   * by `leave`. Once one has succeeded, further taps do nothing.
   */
  submit: (save: () => boolean, leave?: () => void) => void;
}

/** The two ways out of a form: saving, or a question if it has changes. */
export function useFormExit(changed: boolean): FormExit {
  const navigation = useNavigator();
  const [submitted, setSubmitted] = useState(false);
  const [exit, setExit] = useState<{ leave: () => void } | null>(null);
  const saved = useRef(false);

  usePreventRemove(changed && !exit, ({ data }) =>
    askToDropChanges(() => navigation.dispatch(data.action))
  );
  useEffect(() => exit?.leave(), [exit]);

  return {
    submitted,
    submit(save, leave = () => navigation.goBack()) {
      setSubmitted(true);
      if (saved.current || !save()) return;
      saved.current = true;
      Keyboard.dismiss();
      setExit({ leave });
    }
  };
}
