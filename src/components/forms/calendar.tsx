import { cx } from 'class-variance-authority';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactNode } from 'react';
import {
  addMonths,
  dayFromIso,
  isoMonth,
  mondayOf,
  type Day
} from '@/domain/time/day';
import { formatDay } from '@/domain/time/time-format';
import { IconButton } from '../ui/icon-button';
import { Pressable, View } from '../ui/styled';
import { Text } from '../ui/text';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** Always six rows, so that the arrows stay under the thumb. */
const WEEKS = [0, 1, 2, 3, 4, 5];

const firstOfMonth = (day: Day): Day => dayFromIso(isoMonth(day));

interface CalendarProps {
  value: Day;
  /** The last day that can be chosen. */
  today: Day;
  onChange: (day: Day) => void;
}

export function Calendar({ value, today, onChange }: CalendarProps): ReactNode {
  const [first, setFirst] = useState(firstOfMonth(value));
  const next = addMonths(first, 1);
  const turn = (months: number) => () =>
    setFirst(Math.min(addMonths(first, months), firstOfMonth(today)));
  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          label="Previous year"
          icon={ChevronsLeft}
          onPress={turn(-12)}
          disabled={addMonths(first, -12) <= 0}
        />
        <IconButton
          label="Previous month"
          icon={ChevronLeft}
          onPress={turn(-1)}
          disabled={addMonths(first, -1) <= 0}
        />
        <Text
          compact
          variant="strong"
          aria-live="polite"
          className="flex-1 text-center"
        >
          {formatDay(first, 'shortMonth')}
        </Text>
        <IconButton
          label="Next month"
          icon={ChevronRight}
          onPress={turn(1)}
          disabled={next > today}
        />
        <IconButton
          label="Next year"
          icon={ChevronsRight}
          onPress={turn(12)}
          disabled={next > today}
        />
      </View>
      <View aria-hidden className="flex-row py-2">
        {WEEKDAYS.map(name => (
          <Text
            key={name}
            compact
            variant="caption"
            tone="quiet"
            className="flex-1 text-center"
          >
            {name}
          </Text>
        ))}
      </View>
      {WEEKS.map(week => (
        <View key={week} className="h-12 flex-row">
          {WEEKDAYS.map((name, weekday) => {
            const day = mondayOf(first) + week * 7 + weekday;
            if (day < first || day >= next)
              return <View key={name} className="flex-1" />;
            const tone =
              day === value ? 'white' : day === today ? 'accent' : 'ink';
            return (
              <Pressable
                key={name}
                role="radio"
                aria-checked={day === value}
                aria-label={formatDay(day, 'full')}
                disabled={day > today}
                onPress={() => onChange(day)}
                className={cx(
                  'flex-1 items-center justify-center active:opacity-50',
                  day > today && 'opacity-30'
                )}
              >
                <View
                  className={cx(
                    'h-10 w-10 items-center justify-center rounded-full',
                    day === value ? 'bg-fill' : 'bg-card'
                  )}
                >
                  <Text compact variant="medium" tone={tone}>
                    {day - first + 1}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      ))}
    </View>
  );
}
