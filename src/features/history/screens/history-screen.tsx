import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { useApp } from '@/components/hooks/use-app';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { useNavigator } from '@/components/navigation/use-navigator';
import { ActivityRow, openActivity } from '@/components/training/activity-row';
import { useStartWorkout } from '@/components/training/use-start-workout';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Menu } from '@/components/ui/menu';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { View } from '@/components/ui/styled';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { dayFromIso } from '@/domain/time/day';
import { formatDay } from '@/domain/time/time-format';
import { deleteActivity } from '@/state/history.actions';
import {
  historyPage,
  type Activity,
  type HistoryFilter
} from '@/state/history.queries';

const PAGE_SIZE = 25;
const FILTERS = { all: 'All', lifts: 'Lifts', runs: 'Runs' };
const NOTHING = {
  all: 'No history yet',
  lifts: 'No workouts yet',
  runs: 'No runs yet'
};
const ROW_ACTIONS = [{ name: 'delete', label: 'Delete' }];

const HistoryRow = memo(function HistoryRow({
  activity
}: {
  activity: Activity;
}): ReactNode {
  const app = useApp();
  const navigation = useNavigator();
  const remove = useCallback(
    () => deleteActivity(app, activity),
    [activity, app]
  );
  return (
    <SwipeToDelete onDelete={remove}>
      <ActivityRow
        activity={activity}
        onPress={() => openActivity(navigation, activity)}
        accessibilityActions={ROW_ACTIONS}
        onAccessibilityAction={remove}
      />
    </SwipeToDelete>
  );
});

export function HistoryScreen({
  navigation
}: ScreenProps<'History'>): ReactNode {
  const log = useLog();
  const start = useStartWorkout();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [count, setCount] = useState(PAGE_SIZE);
  const { rows, complete } = useMemo(() => {
    const page = historyPage(log, filter, count);
    return {
      ...page,
      rows: page.months.flatMap(({ month, activities }) => [
        month,
        ...activities
      ])
    };
  }, [count, filter, log]);
  const logRun = (): void => navigation.navigate('ManualRun');

  return (
    <Screen
      title="History"
      scrolls={false}
      titleAction={
        <Menu
          label="Add to history"
          items={[
            {
              label: 'Add past workout',
              icon: Dumbbell,
              onPress: () => navigation.navigate('EditWorkout')
            },
            { label: 'Log run manually', icon: Footprints, onPress: logRun }
          ]}
        >
          <Icon glyph={Plus} tone="accent" size={24} />
        </Menu>
      }
    >
      <View className="px-4 pt-2">
        <Segmented
          label="Show"
          options={FILTERS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <LongList
        filter={filter}
        testID="History list"
        data={rows}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeading
              spaced
              title={formatDay(dayFromIso(item), 'month')}
            />
          ) : (
            <HistoryRow activity={item} />
          )
        }
        // Pages grow, so that a fast scroll through ten years needs few of them.
        onEndReached={complete ? undefined : () => setCount(rows.length * 2)}
        onEndReachedThreshold={1}
        ListEmptyComponent={
          <EmptyState
            icon={Clock}
            title={NOTHING[filter]}
            message="Everything you log is kept here, newest first."
          >
            {filter !== 'runs' && (
              <Button label="Start workout" onPress={start} />
            )}
            {filter !== 'lifts' && (
              <Button
                label="Log run"
                variant={filter === 'all' ? 'secondary' : 'primary'}
                onPress={logRun}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
