import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS, type Day } from '@/domain/time/day';
import { formatDuration } from '@/domain/time/time-format';
import { todayOf, type Clock } from '@/services/clock';
import { useApp } from './use-app';

/** Reads the clock at an interval, and whenever the screen comes into view. */
function useClockReading(
  read: (clock: Clock) => number,
  everyMs: number
): number {
  const { clock } = useApp().services;
  const navigation = use(NavigationContext);
  const [reading, setReading] = useState(() => read(clock));
  useEffect(() => {
    const refresh = (): void => {
      if (navigation?.isFocused() ?? true) setReading(read(clock));
    };
    const timer = setInterval(refresh, everyMs);
    const appState = AppState.addEventListener('change', refresh);
    const offFocus = navigation?.addListener('focus', refresh);
    return () => {
      clearInterval(timer);
      appState.remove();
      offFocus?.();
    };
  }, [clock, everyMs, navigation, read]);
  return reading;
}

const nowOf = (clock: Clock): number => clock.now();

export function useNow(everyMs: number): number {
  return useClockReading(nowOf, everyMs);
}

export function useToday(): Day {
  return useClockReading(todayOf, MINUTE_MS);
}

/** The time now, which moves on only as each whole second since an instant is up. */
export function useEachSecond(since: number): number {
  const phase = since % 1000;
  const read = useCallback(
    (clock: Clock) => Math.floor((clock.now() - phase) / 1000) * 1000 + phase,
    [phase]
  );
  return Math.max(since, useClockReading(read, 200));
}

/** The time since an instant, as a stopwatch shows it. */
export function useStopwatch(since: number): string {
  return formatDuration((useEachSecond(since) - since) / 1000);
}
