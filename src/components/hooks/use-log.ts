import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '@/domain/settings';
import type { LogView } from '@/state/app.types';
import { useApp } from './use-app';

/**
 * The log, as a new object after every change, to key a `useMemo` on. A screen
 * that is out of view does no work until it comes back.
 */
export function useLog(): LogView {
  const { logStore } = useApp();
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const offChange = logStore.subscribe(() => {
        if (navigation?.isFocused() ?? true) notify();
      });
      const offFocus = navigation?.addListener('focus', notify);
      return () => {
        offChange();
        offFocus?.();
      };
    },
    [logStore, navigation]
  );
  return useSyncExternalStore(subscribe, () => logStore.getState().log);
}

export function useSettings(): Settings {
  return useStore(useApp().logStore, ({ log }) => log.settings());
}
