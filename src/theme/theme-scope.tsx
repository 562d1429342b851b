import { VariableContextProvider } from 'nativewind';
import {
  createContext,
  use,
  useMemo,
  type PropsWithChildren,
  type ReactNode
} from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './palette';

const PaletteContext = createContext(PALETTES.light);

/** For what class names cannot reach: charts, icons and navigators. */
export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Follows the system's theme. A portal's content needs a scope of its own. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const variables = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(palette).map(([name, colour]) => [`--${name}`, colour])
      ),
    [palette]
  );
  return (
    <PaletteContext value={palette}>
      <VariableContextProvider value={variables}>
        {children}
      </VariableContextProvider>
    </PaletteContext>
  );
}
