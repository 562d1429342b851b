import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/hooks/use-app';
import { useSettings } from '@/components/hooks/use-log';
import { useEachSecond } from '@/components/hooks/use-now';
import { View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import {
  clockZeroOf,
  elapsedSeconds,
  MIN_PACE_M,
  recentProgress
} from '@/domain/running/live-run';
import { lengthOf } from '@/domain/running/track';
import { formatDuration } from '@/domain/time/time-format';
import { formatDistanceAmount, formatPace } from '@/domain/units/unit-format';
import type { RecorderState } from '@/state/app.types';

const SIGNAL_LASTS_MS = 15_000;

function gpsStatus(
  signal: RecorderState['signal'],
  now: number
): { label: string; dot: string } {
  if (!signal) return { label: 'Searching for GPS', dot: 'bg-quiet' };
  if (now - signal.at > SIGNAL_LASTS_MS)
    return { label: 'No GPS signal', dot: 'bg-danger' };
  return signal.usable
    ? { label: 'GPS good', dot: 'bg-good' }
    : { label: 'GPS too weak to measure', dot: 'bg-caution' };
}

interface ReadoutProps {
  label: string;
  value: string;
  small?: boolean;
  dimmed?: boolean;
}

function Readout({ label, value, small, dimmed }: ReadoutProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className={cx('items-center', small && 'flex-1 gap-1')}
    >
      <Text variant="overline" tone="quiet" className="text-center">
        {label}
      </Text>
      <Text
        compact
        variant={small ? 'display' : 'readout'}
        tone={dimmed ? 'quiet' : 'ink'}
      >
        {value}
      </Text>
    </View>
  );
}

export function LiveReadouts(): ReactNode {
  const { run, signal } = useStore(useApp().recorderStore);
  const { distanceUnit } = useSettings();
  const now = useEachSecond(run ? clockZeroOf(run.recording) : 0);
  const seconds = run ? elapsedSeconds(run.recording, now) : 0;
  const metres = run ? lengthOf(run.track.points) : 0;
  const recent = run && recentProgress(run, now);
  const isPaused = Boolean(run?.recording.pausedAt);
  const { label, dot } = gpsStatus(signal, now);
  return (
    <View className="grow items-center justify-evenly gap-3">
      <View
        aria-live="polite"
        className="flex-row items-center gap-2 rounded-full bg-inset px-3 py-1.5"
      >
        <View className={`h-2 w-2 rounded-full ${dot}`} />
        <Text variant="label" className="shrink">
          {isPaused ? `Paused · ${label}` : label}
        </Text>
      </View>
      <Readout
        label="Time"
        value={formatDuration(Math.floor(seconds))}
        dimmed={!run || isPaused}
      />
      <Readout
        label={`Distance (${distanceUnit})`}
        value={formatDistanceAmount(metres, distanceUnit)}
        dimmed={!run || isPaused}
      />
      <View className="w-full flex-row border-t border-border pt-5">
        <Readout
          small
          label="Current pace"
          value={formatPace(
            recent?.seconds ?? 0,
            recent?.metres ?? 0,
            distanceUnit
          )}
        />
        <Readout
          small
          label="Average pace"
          value={formatPace(
            seconds,
            metres < MIN_PACE_M ? 0 : metres,
            distanceUnit
          )}
        />
      </View>
    </View>
  );
}
