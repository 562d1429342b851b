import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import type { Day } from '@/domain/time/day';
import { formatDay } from '@/domain/time/time-format';
import { useToday } from '../hooks/use-now';
import { Icon } from '../ui/icon';
import { Sheet } from '../ui/sheet';
import { Pressable } from '../ui/styled';
import { Text } from '../ui/text';
import { Calendar } from './calendar';
import { Field } from './field';

/** Today or any day before it, chosen on a calendar. */
export function DateField({
  value,
  onChange
}: {
  value: Day;
  onChange: (day: Day) => void;
}): ReactNode {
  const today = useToday();
  const [open, setOpen] = useState(false);
  const text =
    value === today ? `Today, ${formatDay(value)}` : formatDay(value, 'full');
  return (
    <Field label="Date">
      <Pressable
        role="button"
        aria-label={`Date: ${text}`}
        onPress={() => setOpen(true)}
        className="min-h-12 flex-row items-center gap-3 rounded-md border border-border bg-card px-3 active:opacity-60"
      >
        <Text variant="medium" className="flex-1">
          {text}
        </Text>
        <Icon glyph={CalendarDays} tone="quiet" size={18} />
      </Pressable>
      <Sheet title="Choose a date" open={open} onClose={() => setOpen(false)}>
        <Calendar
          value={value}
          today={today}
          onChange={day => {
            onChange(day);
            setOpen(false);
          }}
        />
      </Sheet>
    </Field>
  );
}
