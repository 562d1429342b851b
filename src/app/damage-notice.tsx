import type { ReactNode } from 'react';
import { useApp } from '@/components/hooks/use-app';
import { useLog } from '@/components/hooks/use-log';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import type { Notice } from '@/domain/notices';
import { dismissNotices } from '@/state/settings.actions';

const EXPLANATIONS: Record<Notice, string> = {
  'set-aside':
    'Something in your log could not be read. It has been set aside, and goes into every export as it is. The rest of the log is in order.',
  'rolled-back':
    'The phone’s storage lost something, so your latest changes or other records may be missing. Check History, or import your last export.',
  repaired:
    'Some of the app’s own bookkeeping was worked out again. None of your records was lost.'
};

export function DamageNotice(): ReactNode {
  const app = useApp();
  const notices = useLog().notices();
  if (notices.length === 0) return null;
  // "Nothing was lost" is only true if that is all there is to tell.
  const told = notices.filter(
    notice => notice !== 'repaired' || notices.length === 1
  );
  return (
    <Dialog
      title="Storage was damaged"
      message={told.map(notice => EXPLANATIONS[notice]).join('\n\n')}
      onDismiss={() => dismissNotices(app)}
    >
      <Button label="OK" onPress={() => dismissNotices(app)} />
    </Dialog>
  );
}
