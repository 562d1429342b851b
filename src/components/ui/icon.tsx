import type { ComponentType, ReactNode } from 'react';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/theme-scope';

export type Glyph = ComponentType<{
  color?: string;
  size?: number;
  strokeWidth?: number;
}>;

interface IconProps {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  strokeWidth?: number;
}

export function Icon({
  glyph: Drawing,
  tone = 'ink',
  size = 20,
  strokeWidth = 2
}: IconProps): ReactNode {
  return (
    <Drawing color={usePalette()[tone]} size={size} strokeWidth={strokeWidth} />
  );
}
