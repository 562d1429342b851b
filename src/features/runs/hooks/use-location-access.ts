import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useApp } from '@/components/hooks/use-app';
import { showProblem } from '@/state/toast.actions';
import {
  prepareTracking,
  stopTracking,
  type Readiness
} from '@/state/tracking.actions';

export interface LocationAccessFlow {
  /** Null while the system is being asked. */
  readiness: Readiness | null;
  retry: () => void;
  /** Checks again once the user comes back. */
  openSettings: () => void;
  /** Asks for "always" permission. Null once it has been asked for. */
  askForBackground: (() => void) | null;
}

/** Asks for location and warms the GPS up for as long as the recorder is open. */
export function useLocationAccess(): LocationAccessFlow {
  const app = useApp();
  const { location } = app.services;
  const [readiness, setReadiness] = useState<Readiness | null>(null);
  const [asked, setAsked] = useState(false);
  const screen = useRef({ open: true, inSettings: false });

  const retry = useCallback(() => {
    void prepareTracking(app, () => screen.current.open).then(setReadiness);
  }, [app]);

  useEffect(() => {
    const current = Object.assign(screen.current, { open: true });
    retry();
    // A permission prompt also takes the app from the front, so only a visit
    // to Settings may lead to asking again.
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active' || !current.inSettings) return;
      current.inSettings = false;
      retry();
    });
    return () => {
      current.open = false;
      subscription.remove();
      if (!app.recorderStore.getState().run) void stopTracking(app);
    };
  }, [app, retry]);

  function askForBackground(): void {
    setAsked(true);
    location.requestBackgroundAccess().then(retry, retry);
  }

  function openSettings(): void {
    screen.current.inSettings = true;
    location
      .openSettings()
      .catch(() =>
        showProblem(app, 'Open the phone’s Settings to change this')
      );
  }

  return {
    readiness,
    retry,
    openSettings,
    askForBackground: asked ? null : askForBackground
  };
}
