import { useState } from 'react';
import {
  useEntry,
  useNumberEntry,
  type Entry,
  type NumberEntry
} from '@/components/forms/use-entry';
import { useApp } from '@/components/hooks/use-app';
import { useSettings } from '@/components/hooks/use-log';
import { RANGES } from '@/domain/limits';
import { stampOfManualRun } from '@/domain/running/manual-run';
import type { Run } from '@/domain/running/run.types';
import { isRunnable } from '@/domain/running/track';
import type { Day } from '@/domain/time/day';
import { dayOf } from '@/domain/time/stamp';
import { durationText, readDuration } from '@/domain/units/duration-input';
import { numberText } from '@/domain/units/number-input';
import { todayOf } from '@/services/clock';

type Details = Pick<Run, 'type' | 'treadmill' | 'notes'> & { day: Day };

interface RunForm {
  details: Details;
  change: (fields: Partial<Details>) => void;
  distance: NumberEntry;
  /** Sets a distance that the field's two decimals could not hold. */
  setExactDistance: (distanceM: number) => void;
  duration: Entry;
  changed: boolean;
  /** The run as entered, or null while a field is not valid. */
  toRun: () => Run | null;
}

export function useRunForm(run: Run | undefined): RunForm {
  const { clock, newId } = useApp().services;
  const [id] = useState(() => run?.id ?? newId());
  const [initial] = useState((): Details => ({
    day: run ? dayOf(run) : todayOf(clock),
    type: run?.type ?? 'easy',
    treadmill: run?.treadmill ?? false,
    notes: run?.notes ?? ''
  }));
  const [details, setDetails] = useState(initial);

  const storedM = run?.distanceM ?? null;
  const [exactM, setExactM] = useState(storedM);
  const distance = useNumberEntry(exactM, {
    range: RANGES.manualRunM,
    unit: useSettings().distanceUnit,
    required: true
  });

  const storedText = durationText(run?.durationSec ?? null);
  const duration = useEntry(storedText, text => {
    if (text.trim() === '')
      return { error: 'Enter the time, like 2500 for 25:00' };
    const entered =
      run?.durationSec && text === storedText
        ? { value: run.durationSec }
        : readDuration(text, RANGES.manualRunSeconds);
    const edited =
      entered.value !== run?.durationSec || distance.value !== storedM;
    // Most likely 25 was meant as minutes, and would be a best for ever.
    if (
      !edited ||
      !entered.value ||
      isRunnable(distance.value ?? 0, entered.value * 1000)
    )
      return entered;
    return {
      error: `Nobody runs that in ${durationText(entered.value)}. For 25 minutes, type 2500.`
    };
  });

  return {
    details,
    change: fields => setDetails({ ...details, ...fields }),
    distance,
    setExactDistance(distanceM) {
      setExactM(distanceM);
      distance.setText(numberText(distanceM, distance.rule));
    },
    duration,
    changed:
      JSON.stringify(details) !== JSON.stringify(initial) ||
      exactM !== storedM ||
      distance.changed ||
      duration.changed,
    toRun() {
      const [distanceM, durationSec] = [distance.value, duration.value];
      if (typeof distanceM !== 'number' || typeof durationSec !== 'number')
        return null;
      const { day, ...described } = details;
      return {
        ...(run ?? {
          id,
          leftOutOfBests: false,
          measured: null,
          fingerprint: null
        }),
        ...stampOfManualRun(day, durationSec, run, clock.now(), clock.offsetAt),
        ...described,
        distanceM,
        durationSec
      };
    }
  };
}
