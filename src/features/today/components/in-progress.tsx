import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/hooks/use-app';
import { useEachSecond, useStopwatch } from '@/components/hooks/use-now';
import { useNavigator } from '@/components/navigation/use-navigator';
import { Icon, type Glyph } from '@/components/ui/icon';
import { Pressable, View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import { clockZeroOf, elapsedSeconds } from '@/domain/running/live-run';
import type { Recording } from '@/domain/running/recording.types';
import { formatDuration } from '@/domain/time/time-format';

interface ResumeCardProps {
  icon: Glyph;
  title: string;
  time: string;
  screen: 'ActiveWorkout' | 'RunRecorder';
}

function ResumeCard({ icon, title, time, screen }: ResumeCardProps): ReactNode {
  const navigation = useNavigator();
  return (
    <Pressable
      role="button"

      onPress={() => navigation.navigate(screen)}
      className="flex-row items-center gap-3 rounded-md border border-fill bg-tint px-4 py-3 active:opacity-60"
    >
      <Icon glyph={icon} tone="accent" />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="quiet">
          {time}
        </Text>
      </View>
      <Text variant="strong" tone="accent">
        Resume
      </Text>
    </Pressable>
  );
}

function OpenWorkout({ startedAt }: { startedAt: number }): ReactNode {
  return (
    <ResumeCard
      icon={Dumbbell}
      title="Workout in progress"
      time={useStopwatch(startedAt)}
      screen="ActiveWorkout"
    />
  );
}

function OpenRun({ recording }: { recording: Recording }): ReactNode {
  const time = formatDuration(
    Math.floor(elapsedSeconds(recording, useEachSecond(clockZeroOf(recording))))
  );
  return (
    <ResumeCard
      icon={Footprints}
      title={recording.pausedAt === null ? 'Run in progress' : 'Run paused'}
      time={time}
      screen="RunRecorder"
    />
  );
}

export function InProgress(): ReactNode {
  const app = useApp();
  const startedAt = useStore(app.draftStore, ({ draft }) => draft?.startedAt);
  const recording = useStore(app.recorderStore, ({ run }) => run?.recording);
  return (
    <>
      {recording && <OpenRun recording={recording} />}
      {startedAt !== undefined && <OpenWorkout startedAt={startedAt} />}
    </>
  );
}
