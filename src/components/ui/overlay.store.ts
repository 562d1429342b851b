import { useEffect } from 'react';
import { create } from 'zustand';

const useOverlayCount = create(() => ({ count: 0 }));

/** Counts the calling component as covering the screen while it is mounted. */
export function useCoversScreen(): void {
  useEffect(() => {
    useOverlayCount.setState(({ count }) => ({ count: count + 1 }));
    return () =>
      useOverlayCount.setState(({ count }) => ({ count: count - 1 }));
  }, []);
}

/** Whether screen readers should leave the screen behind an overlay alone. */
export function useScreenIsCovered(): boolean {
  return useOverlayCount(({ count }) => count > 0);
}
