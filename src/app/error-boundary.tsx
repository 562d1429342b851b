import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useBackupFlows } from '@/features/settings/hooks/use-backup-flows';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { exportAll, progressDialog } = useBackupFlows();
  return (
    <Screen title="Chalkmile">
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your log is safe, and so is any workout or run in progress."
      >
        <Button label="Back to Today" onPress={onRetry} />
        <Button
          label="Export all data"
          variant="secondary"
          onPress={exportAll}
        />
      </EmptyState>
      {progressDialog}
    </Screen>
  );
}

/** State lives outside React, so drawing the screens anew loses nothing. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ onError: () => void }>,
  { failed: boolean }
> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ failed: false })} />;
  }
}
