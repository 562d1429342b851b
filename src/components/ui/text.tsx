import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps
} from 'react-native';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/theme-scope';
import { COMPACT_TEXT_SCALE, shrinkable, TYPE } from '@/theme/typography';
import { withClassName } from './styled';

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: Exclude<keyof typeof TYPE, 'input'>;
  tone?: Tone;
  /** For layout only. */
  className?: string;
  /** For text in a fixed space: one line, which large text enlarges less. */
  compact?: boolean;
}

const PlacedText = withClassName(NativeText);

export function Text({
  variant = 'body',
  tone = 'ink',
  compact,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  const fitted = compact || variant === 'readout' || variant === 'figure';
  const Element = props.className === undefined ? NativeText : PlacedText;
  return (
    <Element
      style={[
        fitted ? shrinkable(TYPE[variant]) : TYPE[variant],
        { color: palette[tone] }
      ]}
      {...(fitted && {
        numberOfLines: 1,
        adjustsFontSizeToFit: true,
        maxFontSizeMultiplier: COMPACT_TEXT_SCALE
      })}
      {...props}
    />
  );
}
