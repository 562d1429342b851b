import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactNode } from 'react';
import { WeekChart } from '@/components/charts/week-chart';
import { useLog } from '@/components/hooks/use-log';
import { useToday } from '@/components/hooks/use-now';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import { dayFromIso, mondayOf } from '@/domain/time/day';
import { dayOf } from '@/domain/time/stamp';
import { formatDay } from '@/domain/time/time-format';
import { formatDistance, formatVolume } from '@/domain/units/unit-format';
import { sumOf } from '@/lib/numbers';
import { weeklyDistanceM, weeklyVolumeKg } from '@/state/progress.queries';

const WEEKS = 12;

/** Twelve weeks of volume or distance, with a way to earlier ones. */
export function WeeklyCard({ of }: { of: 'workouts' | 'runs' }): ReactNode {
  const log = useLog();
  const thisWeek = mondayOf(useToday());
  const [pagesBack, setPagesBack] = useState(0);
  const [selected, setSelected] = useState(WEEKS - 1);
  const to = thisWeek - pagesBack * WEEKS * 7;
  const from = to - (WEEKS - 1) * 7;
  const weeks = useMemo(
    () => (of === 'runs' ? weeklyDistanceM : weeklyVolumeKg)(log, from, to),
    [from, log, of, to]
  );

  const { weightUnit, distanceUnit } = log.settings();
  const title = of === 'runs' ? 'Weekly distance' : 'Weekly volume';
  const format = (stored: number): string =>
    of === 'runs'
      ? formatDistance(stored, distanceUnit)
      : formatVolume(stored, weightUnit);
  const { monday, total } = weeks[selected];
  const week =
    monday === thisWeek ? 'This week' : `Week of ${formatDay(monday)}`;
  const average = sumOf(weeks, each => each.total) / WEEKS;
  const months = log[of].months();
  const latestDay = Math.max(
    0,
    ...log[of].inMonth(months[months.length - 1]).map(dayOf)
  );
  const latestPage = Math.floor((thisWeek - mondayOf(latestDay)) / (WEEKS * 7));

  return (
    <Card>
      <View className="-mr-2 flex-row items-start">
        <View
          accessible
          role="group"
          aria-live="polite"
          aria-label={`${title}: ${format(total)}, ${week}`}
          className="flex-1 gap-0.5"
        >
          <Text variant="overline" tone="quiet">
            {title}
          </Text>
          <Text variant="title">{format(total)}</Text>
          <Text variant="small" tone="quiet">
            {week}
          </Text>
        </View>
        <IconButton
          label={`${title}, earlier`}
          icon={ChevronLeft}
          disabled={from <= dayFromIso(months[0])}
          onPress={() => setPagesBack(pagesBack + 1)}
        />
        <IconButton
          label={`${title}, later`}
          icon={ChevronRight}
          disabled={pagesBack === 0}
          onPress={() => setPagesBack(pagesBack - 1)}
        />
      </View>
      {average === 0 ? (
        <View className="gap-1 py-4">
          <Text tone="quiet" className="text-center">
            Nothing in these {WEEKS} weeks.
          </Text>
          {latestPage > pagesBack && (
            <Button
              variant="quiet"
              label={`Go to your latest ${of}`}
              onPress={() => setPagesBack(latestPage)}
            />
          )}
        </View>
      ) : (
        <WeekChart
          summary={`${title} over ${WEEKS} weeks from ${formatDay(from)}: ${format(average)} a week on average`}
          weeks={weeks}
          unit={of === 'runs' ? distanceUnit : weightUnit}
          selected={selected}
          onSelect={setSelected}
        />
      )}
    </Card>
  );
}
