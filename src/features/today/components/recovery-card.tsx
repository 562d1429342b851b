import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLog } from '@/components/hooks/use-log';
import { useNow } from '@/components/hooks/use-now';
import { useNavigator } from '@/components/navigation/use-navigator';
import { openActivity } from '@/components/training/activity-row';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import type { MuscleId } from '@/domain/exercises/exercise.types';
import { MINUTE_MS } from '@/domain/time/day';
import { muscleRecovery } from '@/state/recovery.queries';
import { BodyMap } from './body-map';
import { RecoverySheet } from './recovery-sheet';

const LEGEND = [
  ['bg-red', '0–39%'],
  ['bg-amber', '40–79%'],
  ['bg-green', '80–100%']
];

export function RecoveryCard(): ReactNode {
  const log = useLog();
  const navigation = useNavigator();
  const now = useNow(MINUTE_MS);
  const recovery = useMemo(() => muscleRecovery(log, now), [log, now]);
  const [open, setOpen] = useState(false);
  const [muscle, setMuscle] = useState<MuscleId | null>(null);
  const window = useWindowDimensions();

  function show(chosen: MuscleId | null): void {
    setMuscle(chosen);
    setOpen(true);
  }

  return (
    <View className="rounded-md border border-border bg-card">
      <View className="flex-row items-center justify-between pr-1 pl-4">
        <Text role="heading" variant="overline" tone="quiet">
          Recovery
        </Text>
        <Button
          variant="quiet"
          label="By muscle"
          spokenLabel="Recovery by muscle"
          onPress={() => show(null)}
        />
      </View>
      <BodyMap
        recovery={recovery}
        height={Math.round(
          Math.min(window.height * 0.33, window.width - 80, 320)
        )}
        onPress={show}
      />
      <View className="flex-row flex-wrap justify-center gap-x-4 p-3">
        {LEGEND.map(([fill, range]) => (
          <View key={range} className="flex-row items-center gap-1.5">
            <View className={`h-2.5 w-2.5 rounded-full ${fill}`} />
            <Text variant="caption" tone="quiet">
              {range}
            </Text>
          </View>
        ))}
      </View>
      <RecoverySheet
        open={open}
        recovery={recovery}
        muscle={muscle}
        onShow={show}
        onClose={() => setOpen(false)}
        onOpenActivity={activity => {
          setOpen(false);
          openActivity(navigation, activity);
        }}
      />
    </View>
  );
}
