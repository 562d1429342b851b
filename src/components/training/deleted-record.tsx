import { useIsFocused } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ScreenHeader } from '../navigation/screen-header';
import { useNavigator } from '../navigation/use-navigator';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

/** For a screen whose record was deleted from another tab while it was open. */
export function DeletedRecord({ kind }: { kind: string }): ReactNode {
  const navigation = useNavigator();
  const inView = useIsFocused();
  return (
    <Screen>
      <ScreenHeader />
      {inView && (
        <EmptyState
          icon={Trash}
          title={`This ${kind} was deleted`}
          message="It is no longer in your log."
        >
          <Button
            label="Go back"
            variant="secondary"
            onPress={navigation.goBack}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
