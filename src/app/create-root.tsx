import '@/theme/global.css';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider
} from 'react-native-safe-area-context';
import { AppContext } from '@/components/hooks/use-app';
import type { Launch } from '@/state/app';
import { ThemeScope } from '@/theme/theme-scope';
import { FONT_FILES } from '@/theme/typography';
import { LaunchFailure } from './launch-failure';
import { Shell } from './shell';

/** The root component for an app that an entry point has launched. */
export function createRoot(launched: Launch): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function Root(): ReactNode {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    // The system's font is better than no log at all.
    const ready = fontsLoaded || fontError !== null;
    useEffect(() => {
      if (ready) SplashScreen.hide();
    }, [ready]);
    if (!ready) return null;

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeScope>
              <StatusBar style="auto" />
              {launched.app ? (
                <AppContext value={launched.app}>
                  <Shell />
                </AppContext>
              ) : (
                <LaunchFailure failure={launched.failure} />
              )}
            </ThemeScope>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
