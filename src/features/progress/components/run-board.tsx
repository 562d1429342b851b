import { useMemo, type ReactNode } from 'react';
import { useLog } from '@/components/hooks/use-log';
import { useNavigator } from '@/components/navigation/use-navigator';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { secondsAhead } from '@/domain/running/efforts';
import { describeEffort, DISTANCE_LABELS } from '@/domain/running/run-labels';
import { formatDateOf, formatDuration } from '@/domain/time/time-format';
import { formatPace } from '@/domain/units/unit-format';
import type { DistanceUnit } from '@/domain/units/units';
import { runBoard, type Period, type RunRow } from '@/state/progress.queries';

function describe(
  { distanceM, inPeriod, allTime }: RunRow,
  compared: boolean,
  unit: DistanceUnit
): Partial<ListRowProps> {
  if (!allTime) return { titleTone: 'quiet', value: '—' };
  if (!inPeriod)
    return {
      detail: 'None in this period',
      value: '—',
      valueDetail: `all time ${formatDuration(allTime.seconds)}`
    };
  const value = formatDuration(inPeriod.seconds);
  const pace = formatPace(inPeriod.seconds, distanceM, unit);
  const detail = `${formatDateOf(inPeriod)} · ${describeEffort(inPeriod)}`;
  if (!compared) return { detail, value, valueDetail: pace };
  const behind = secondsAhead(allTime, inPeriod);
  return {
    detail: `${pace} · ${detail}`,
    value,
    valueDetail:
      behind > 0 ? `+${formatDuration(behind)} vs all time` : 'All-time best',
    valueDetailTone: behind > 0 ? 'quiet' : 'accent'
  };
}

export function RunBoard({ period }: { period: Period }): ReactNode {
  const log = useLog();
  const navigation = useNavigator();
  const rows = useMemo(() => runBoard(log, period), [log, period]);
  return (
    <Section title="Run bests">
      {rows.map(row => (
        <ListRow
          key={row.distanceM}
          title={DISTANCE_LABELS[row.distanceM]}
          {...describe(row, period !== null, log.settings().distanceUnit)}
          onPress={
            row.allTime
              ? () =>
                  navigation.navigate('RunDistance', {
                    distanceM: row.distanceM
                  })
              : undefined
          }
        />
      ))}
    </Section>
  );
}
