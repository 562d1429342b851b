import type { ReactNode } from 'react';
import { useNavigator } from '../navigation/use-navigator';
import { Button } from '../ui/button';

/** Below a workout or a run that has just been saved. */
export function SummaryFooter({ onEdit }: { onEdit: () => void }): ReactNode {
  const navigation = useNavigator();
  return (
    <>
      <Button grow variant="secondary" label="Edit" onPress={onEdit} />
      <Button grow label="Done" onPress={() => navigation.popTo('Tabs')} />
    </>
  );
}
