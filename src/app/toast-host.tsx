import { cx } from 'class-variance-authority';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useApp } from '@/components/hooks/use-app';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import { useToastFloor } from '@/components/ui/toast-floor.store';
import type { Toast } from '@/state/app.types';
import { dismissToast, runToastAction } from '@/state/toast.actions';
import { SHADOW } from '@/theme/palette';

const SHOWN_MS = 5000;

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: 16,
    right: 16,
    gap: 8,
    pointerEvents: 'box-none'
  }
});

function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const app = useApp();
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(app, toast.id), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [app, toast]);
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(toast.message),
    [toast.message]
  );

  return (
    <View
      role="status"
      className="min-h-13 flex-row items-center gap-3 rounded-md border border-border bg-card pr-1 pl-3"
      style={SHADOW}
    >
      <View
        className={cx(
          'h-6 w-1 rounded-full',
          toast.failure ? 'bg-danger' : 'bg-fill'
        )}
      />
      <Text variant="medium" className="flex-1 py-2 pr-2">
        {toast.message}
      </Text>
      {toast.action && (
        <Button
          variant="quiet"
          label={toast.action.label}
          onPress={() => runToastAction(app, toast.id)}
        />
      )}
    </View>
  );
}

/** Toasts stack, so that each undo stays on offer for its full time. */
export function ToastHost(): ReactNode {
  const { toasts } = useStore(useApp().toastStore);
  const { below, footer } = useToastFloor();
  return (
    <KeyboardStickyView
      offset={{ opened: below }}
      style={[styles.stack, { bottom: below + footer + 12 }]}
    >
      {toasts.map(toast => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </KeyboardStickyView>
  );
}
