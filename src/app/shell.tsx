import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@rn-primitives/portal';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode
} from 'react';
import { AppState } from 'react-native';
import { ChartFontProvider } from '@/components/charts/chart-font';
import { useApp } from '@/components/hooks/use-app';
import type { Routes } from '@/components/navigation/routes';
import { useScreenIsCovered } from '@/components/ui/overlay.store';
import { QuestionHost } from '@/components/ui/question';
import { View } from '@/components/ui/styled';
import { WelcomeSheet } from '@/features/settings/components/welcome-sheet';
import { prepareForBackground } from '@/state/app';
import type { App } from '@/state/app.types';
import { resumeTracking } from '@/state/tracking.actions';
import { DamageNotice } from './damage-notice';
import { ErrorBoundary } from './error-boundary';
import { RootNavigator } from './root-navigator';
import { ToastHost } from './toast-host';

function screenInProgress(app: App): keyof Routes | undefined {
  if (app.recorderStore.getState().run) return 'RunRecorder';
  return app.draftStore.getState().draft ? 'ActiveWorkout' : undefined;
}

function BehindOverlays({ children }: PropsWithChildren): ReactNode {
  const covered = useScreenIsCovered();
  return (
    <View
      collapsable={false}
      className="flex-1"
      // The same for iOS, a browser and Android.
      accessibilityElementsHidden={covered}
      {...{ inert: covered }}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </View>
  );
}

/** The screens, and above them the sheets, toasts, menus and dialogs. */
export function Shell(): ReactNode {
  const app = useApp();
  const [opening, setOpening] = useState(() => screenInProgress(app));
  useEffect(() => {
    // The process may have begun in the background, where tracking cannot start.
    void resumeTracking(app);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') prepareForBackground(app);
      if (state === 'active') void resumeTracking(app);
    });
    return () => subscription.remove();
  }, [app]);

  return (
    <>
      <ErrorBoundary onError={() => setOpening(undefined)}>
        <BottomSheetModalProvider>
          <BehindOverlays>
            <ChartFontProvider>
              <RootNavigator opening={opening} />
            </ChartFontProvider>
          </BehindOverlays>
          <WelcomeSheet />
        </BottomSheetModalProvider>
      </ErrorBoundary>
      <DamageNotice />
      <ToastHost />
      <QuestionHost />
      <PortalHost />
    </>
  );
}
