import { useFont, type SkFont } from '@shopify/react-native-skia';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { FACES, FONT_FILES } from '@/theme/typography';

export const ChartFontContext = createContext<SkFont | null>(null);

/** Skia reads its font anew for each hook, so one serves every chart. */
export function ChartFontProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <ChartFontContext value={useFont(FONT_FILES[FACES.medium], 12)}>
      {children}
    </ChartFontContext>
  );
}
