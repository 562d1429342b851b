import PersonStanding from 'lucide-react-native/icons/person-standing';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { TrendPanel } from '@/components/charts/trend-panel';
import { useTrend } from '@/components/charts/use-trend';
import { AXES } from '@/components/charts/value-axes';
import { useLog, useSettings } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { ShortList } from '@/components/ui/short-list';
import type { Measurement } from '@/domain/body/measurement.types';
import { weightSeries } from '@/domain/body/weight-series';
import type { DayPoint } from '@/domain/time/daily-series';
import { dayFromIso } from '@/domain/time/day';
import { formatDay } from '@/domain/time/time-format';
import { formatLoad } from '@/domain/units/unit-format';
import { BmiCard } from '../components/bmi-card';
import { describeExtras } from '../measurement-fields';

function WeightChart({
  series,
  onOpen
}: {
  series: DayPoint<Measurement>[];
  onOpen: (measurement: Measurement) => void;
}): ReactNode {
  const { weightUnit } = useSettings();
  return (
    <Card>
      <TrendPanel
        subject="Body weight"
        trend={useTrend(series)}
        axis={AXES[weightUnit]}
        format={kg => formatLoad(kg, weightUnit)}
        onOpen={onOpen}
      />
    </Card>
  );
}

export function BodyScreen({ navigation }: ScreenProps<'Body'>): ReactNode {
  const log = useLog();
  const unit = log.settings().weightUnit;
  const { series, newestFirst } = useMemo(() => {
    const measurements = log.measurements();
    return {
      series: weightSeries(measurements),
      newestFirst: measurements.reverse()
    };
  }, [log]);
  const edit = ({ id }: Measurement): void =>
    navigation.navigate('MeasurementEditor', { measurementId: id });

  return (
    <Screen
      title="Body"

      footer={
        <Button
          grow
          icon={Plus}
          label="Add measurement"
          onPress={() => navigation.navigate('MeasurementEditor')}
        />
      }
    >
      <BmiCard weightKg={series.at(-1)?.value} />
      {series.length > 0 && <WeightChart series={series} onOpen={edit} />}
      {newestFirst.length === 0 ? (
        <EmptyState
          icon={PersonStanding}
          title="No measurements yet"
          message="Add your weight to see it charted over time."
        />
      ) : (
        <Section title="Measurements">
          <ShortList items={newestFirst} first={7} noun="measurements">
            {item => (
              <ListRow
                key={item.id}
                title={formatDay(dayFromIso(item.date))}
                detail={describeExtras(item, unit)}
                value={
                  item.weightKg === null ? '—' : formatLoad(item.weightKg, unit)
                }
                onPress={() => edit(item)}
              />
            )}
          </ShortList>
        </Section>
      )}
    </Screen>
  );
}
