import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

const EXPLANATIONS = {
  'newer-data': {
    title: 'This log needs a newer Chalkmile',
    message:
      'It was saved by a later version of the app, and has been left untouched. Update Chalkmile to open it.'
  },
  unreadable: {
    title: 'Your log could not be opened',
    message:
      'Nothing has been changed. Check that the phone has free space, then close Chalkmile and open it again.'
  }
};

export function LaunchFailure({
  failure
}: {
  failure: keyof typeof EXPLANATIONS;
}): ReactNode {
  return (
    <Screen title="Chalkmile">
      <EmptyState icon={TriangleAlert} {...EXPLANATIONS[failure]} />
    </Screen>
  );
}
