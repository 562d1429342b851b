import type { ReactNode } from 'react';
import { useLog } from '@/components/hooks/use-log';
import { useToday } from '@/components/hooks/use-now';
import type { ScreenProps } from '@/components/navigation/routes';
import { ActivityRow, openActivity } from '@/components/training/activity-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Subject } from '@/components/ui/subject';
import { Text } from '@/components/ui/text';
import { formatDay } from '@/domain/time/time-format';
import { historyPage } from '@/state/history.queries';
import { InProgress } from '../components/in-progress';
import { RecoveryCard } from '../components/recovery-card';
import { StartButtons } from '../components/start-buttons';

const LATEST_COUNT = 3;

export function TodayScreen({ navigation }: ScreenProps<'Today'>): ReactNode {
  const today = useToday();
  const latest = historyPage(useLog(), 'all', LATEST_COUNT)
    .months.flatMap(({ activities }) => activities)
    .slice(0, LATEST_COUNT);
  const empty = latest.length === 0;
  return (
    <Screen
      title="Today"
      titleAction={
        <Text variant="medium" tone="quiet" className="pr-3">
          {formatDay(today, 'weekday')}
        </Text>
      }
      footer={<StartButtons firstTime={empty} />}
    >
      <InProgress />
      {empty && (
        <Subject
          name="No training logged yet"
          detail="Start a workout or log a run, and the map will show which muscles are recovering."
        />
      )}
      <RecoveryCard />
      {!empty && (
        <Section title="Latest">
          {latest.map(activity => (
            <ActivityRow
              key={activity.id}
              activity={activity}
              onPress={() => openActivity(navigation, activity)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
