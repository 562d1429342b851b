import * as AlertDialog from '@rn-primitives/alert-dialog';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SHADOW } from '@/theme/palette';
import { ThemeScope } from '@/theme/theme-scope';
import { useCoversScreen } from './overlay.store';
import { View } from './styled';
import { Text } from './text';

interface DialogProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Android's Back or the Escape key. Without it, neither closes the dialog. */
  onDismiss?: () => void;
}

/** Covers everything for as long as it is mounted. */
export function Dialog({
  title,
  message,
  onDismiss,
  children
}: DialogProps): ReactNode {
  useCoversScreen();
  return (
    <AlertDialog.Root
      open
      onOpenChange={onDismiss}
      style={{ position: 'absolute' }}
    >
      <AlertDialog.Portal>
        <AlertDialog.Overlay style={StyleSheet.absoluteFill}>
          <ThemeScope>
            <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
              <View className="grow items-center justify-center bg-scrim px-6 py-14">
                <View
                  className="w-full max-w-84 rounded-xl border border-border bg-card p-5"
                  style={SHADOW}
                >
                  <AlertDialog.Content
                    style={{ gap: 8, outlineWidth: 0, outlineStyle: 'solid' }}
                  >
                    <AlertDialog.Title asChild>
                      <Text variant="title">{title}</Text>
                    </AlertDialog.Title>
                    <AlertDialog.Description asChild>
                      <Text tone="quiet">{message}</Text>
                    </AlertDialog.Description>
                    <View className="gap-2 pt-3">{children}</View>
                  </AlertDialog.Content>
                </View>
              </View>
            </ScrollView>
          </ThemeScope>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}
