import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApp } from '@/components/hooks/use-app';
import { useStopwatch } from '@/components/hooks/use-now';
import { FixedBox } from '@/components/ui/fixed-box';
import { Stat } from '@/components/ui/stats';
import { View } from '@/components/ui/styled';
import { totalsOf } from '@/domain/lifting/workout-totals';

function Timer({ label, since }: { label: string; since: number }): ReactNode {
  return <Stat compact label={label} value={useStopwatch(since)} />;
}

export function WorkoutTimers(): ReactNode {
  const live = useStore(
    useApp().draftStore,
    useShallow(({ draft }) => {
      if (!draft) return null;
      const { doneSets, notDoneSets } = totalsOf(draft);
      return {
        startedAt: draft.startedAt,
        restingSince: doneSets > 0 ? draft.lastTickAt : null,
        sets: `${doneSets} of ${doneSets + notDoneSets}`
      };
    })
  );
  if (!live) return null;
  return (
    <FixedBox className="mb-1 h-14">
      <View className="flex-row px-4">
        <View className="flex-1">
          <Timer label="Time" since={live.startedAt} />
        </View>
        <View className="flex-1">
          {live.restingSince === null ? (
            <Stat compact label="Rest" value="—" tone="quiet" />
          ) : (
            <Timer label="Rest" since={live.restingSince} />
          )}
        </View>
        <View className="flex-1">
          <Stat compact label="Sets" value={live.sets} />
        </View>
      </View>
    </FixedBox>
  );
}
