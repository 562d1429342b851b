import { NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useApp } from '@/components/hooks/use-app';
import type { Routes } from '@/components/navigation/routes';
import { dismissProblem } from '@/state/toast.actions';
import { PALETTES } from '@/theme/palette';
import { usePalette } from '@/theme/theme-scope';
import { FACES } from '@/theme/typography';
import { Stack, STACK_OPTIONS, stackScreens } from './screens';
import { TabNavigator } from './tab-navigator';

const face = (fontFamily: string): Theme['fonts']['regular'] => ({
  fontFamily,
  fontWeight: 'normal'
});

const FONTS = {
  regular: face(FACES.regular),
  medium: face(FACES.medium),
  bold: face(FACES.semibold),
  heavy: face(FACES.bold)
};

/** `opening` is a screen to start on, above the tabs. */
export function RootNavigator({
  opening
}: {
  opening?: keyof Routes;
}): ReactNode {
  const app = useApp();
  const palette = usePalette();
  const theme = useMemo(
    (): Theme => ({
      dark: palette === PALETTES.dark,
      fonts: FONTS,
      colors: {
        primary: palette.ink,
        background: palette.page,
        card: palette.page,
        text: palette.ink,
        border: palette.border,
        notification: palette.fill
      }
    }),
    [palette]
  );
  return (
    <NavigationContainer
      theme={theme}
      // What was wrong with a form means nothing on the next screen.
      onStateChange={() => dismissProblem(app)}
      documentTitle={{ enabled: false }}
      initialState={
        opening && { routes: [{ name: 'Tabs' }, { name: opening }] }
      }
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: 'Back' }}
        />
        {stackScreens()}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
