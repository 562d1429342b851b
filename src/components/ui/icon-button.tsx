import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Pressable } from './styled';

export const ICON_TARGET =
  'h-12 w-11 items-center justify-center rounded-md active:opacity-50';

interface IconButtonProps {
  label: string;
  icon: Glyph;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  disabled
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={cx(ICON_TARGET, disabled && 'opacity-30')}
    >
      <Icon glyph={icon} />
    </Pressable>
  );
}
