import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_500Medium } from '@expo-google-fonts/instrument-sans/500Medium';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { InstrumentSans_700Bold } from '@expo-google-fonts/instrument-sans/700Bold';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

/** One face per weight: a phone cannot pick a loaded face by `fontWeight`. */
export const FACES = {
  regular: 'InstrumentSans-Regular',
  medium: 'InstrumentSans-Medium',
  semibold: 'InstrumentSans-SemiBold',
  bold: 'InstrumentSans-Bold'
} as const;

export const FONT_FILES = {
  [FACES.regular]: InstrumentSans_400Regular,
  [FACES.medium]: InstrumentSans_500Medium,
  [FACES.semibold]: InstrumentSans_600SemiBold,
  [FACES.bold]: InstrumentSans_700Bold
};

/** How far large text may grow in rows whose columns have a fixed width. */
export const COMPACT_TEXT_SCALE = 1.25;

function role(
  face: keyof typeof FACES,
  fontSize: number,
  lineHeight?: number
): TextStyle {
  return {
    fontFamily: FACES[face],
    fontSize,
    lineHeight,
    fontVariant: ['tabular-nums']
  };
}

export const TYPE = StyleSheet.create({
  readout: { ...role('semibold', 64, 72), letterSpacing: -1.5 },
  figure: { ...role('semibold', 40, 48), letterSpacing: -0.8 },
  display: { ...role('bold', 28, 34), letterSpacing: -0.4 },
  headline: { ...role('semibold', 24, 30), letterSpacing: -0.3 },
  title: role('semibold', 19, 25),
  body: role('regular', 15, 21),
  medium: role('medium', 15, 21),
  strong: role('semibold', 15, 21),
  small: role('regular', 13, 18),
  label: role('medium', 13, 18),
  caption: role('medium', 12, 16),
  overline: {
    ...role('medium', 12, 16),
    letterSpacing: 0.6,
    textTransform: 'uppercase'
  },
  // A line height pushes a one-line input's text off centre on iOS.
  input: role('medium', 15)
});

/** The height that Instrument Sans gives a line by itself, in ems. */
const OWN_LINE_HEIGHT = 1.22;

/**
 * For text that shrinks to fit. A phone never shrinks a set line height, so in
 * a box that is a hair too low it shrinks the text to 4 px. Margins take its place.
 */
export function shrinkable(style: TextStyle): TextStyle {
  const { lineHeight, ...rest } = style;
  if (Platform.OS === 'web' || !lineHeight || !rest.fontSize) return style;
  return {
    ...rest,
    includeFontPadding: false,
    marginVertical: (lineHeight - rest.fontSize * OWN_LINE_HEIGHT) / 2
  };
}
