import type { ReactNode } from 'react';
import { useSettings } from '@/components/hooks/use-log';
import { ActivityRow } from '@/components/training/activity-row';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import { MUSCLE_LABELS } from '@/domain/exercises/exercise-labels';
import type { MuscleId } from '@/domain/exercises/exercise.types';
import type { MuscleRecovery } from '@/domain/recovery/recovery';
import type { Activity } from '@/state/history.queries';

const BANDS = {
  red: { word: 'Fatigued', tone: 'danger' },
  amber: { word: 'Recovering', tone: 'caution' },
  green: { word: 'Ready', tone: 'good' }
} as const;

interface RecoverySheetProps {
  open: boolean;
  recovery: MuscleRecovery[];
  /** Null lists every muscle. */
  muscle: MuscleId | null;
  onShow: (muscle: MuscleId | null) => void;
  onOpenActivity: (activity: Activity) => void;
  onClose: () => void;
}

export function RecoverySheet({
  open,
  recovery,
  muscle,
  onShow,
  onOpenActivity,
  onClose
}: RecoverySheetProps): ReactNode {
  const { recoveryHours } = useSettings();
  const shown = recovery.find(each => each.muscle === muscle);
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={shown ? MUSCLE_LABELS[shown.muscle] : 'Recovery by muscle'}
    >
      {shown ? (
        <>
          <View className="flex-row flex-wrap items-baseline gap-x-3">
            <Text variant="figure">{shown.percent}%</Text>
            <Text variant="strong" tone={BANDS[shown.band].tone}>
              {BANDS[shown.band].word}
            </Text>
          </View>
          <Section
            title="Loaded by"
            footnote={
              shown.activities.length > 0
                ? undefined
                : `Nothing in the last ${recoveryHours} hours.`
            }
          >
            {shown.activities.map(activity => (
              <ActivityRow
                key={activity.id}
                activity={activity}
                onPress={() => onOpenActivity(activity)}
              />
            ))}
          </Section>
          <Button
            variant="quiet"
            label="All muscles"
            onPress={() => onShow(null)}
          />
        </>
      ) : (
        <View>
          {[...recovery]
            .sort((a, b) => a.percent - b.percent)
            .map(each => (
              <ListRow
                key={each.muscle}
                title={MUSCLE_LABELS[each.muscle]}
                value={`${each.percent}%`}
                valueDetail={BANDS[each.band].word}
                valueDetailTone={BANDS[each.band].tone}
                onPress={() => onShow(each.muscle)}
              />
            ))}
        </View>
      )}
    </Sheet>
  );
}
