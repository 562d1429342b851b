import { styled } from 'nativewind';
import type { ComponentType } from 'react';
import { Pressable as NativePressable, View as NativeView } from 'react-native';

/**
 * Gives a component `className`. NativeWind's global polyfill is off, because
 * on a phone it caches styles for every view ever mounted, under keys that
 * then collide. This shares one entry for each set of classes.
 */
export function withClassName<Props extends object>(
  component: ComponentType<Props>
): ComponentType<Props & { className?: string }> {
  return styled(
    component as ComponentType<{ style?: unknown }>
  ) as ComponentType<Props>;
}

export const View = withClassName(NativeView);
export const Pressable = withClassName(NativePressable);
