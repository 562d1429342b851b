import type { ReactNode } from 'react';
import { useSettings } from '@/components/hooks/use-log';
import { useNavigator } from '@/components/navigation/use-navigator';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Stat, StatRow } from '@/components/ui/stats';
import { Text } from '@/components/ui/text';
import { bmiOf, idealRangeKg } from '@/domain/body/bmi';
import { formatHeight, lengthUnitOf } from '@/domain/body/height';
import {
  formatEstimate,
  formatLoad,
  formatTenths
} from '@/domain/units/unit-format';

/** `weightKg` is the latest weight, if there is one. */
export function BmiCard({ weightKg }: { weightKg?: number }): ReactNode {
  const { heightCm, weightUnit } = useSettings();
  const navigation = useNavigator();
  if (heightCm === null) {
    return (
      <Banner message="BMI and your ideal weight range need your height.">
        <Button
          variant="secondary"
          label="Set height in Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Banner>
    );
  }
  const [min, max] = idealRangeKg(heightCm);
  const result = weightKg === undefined ? null : bmiOf(weightKg, heightCm);
  const height = formatHeight(heightCm, lengthUnitOf(weightUnit));
  return (
    <Card>
      <StatRow>
        <Stat
          label="BMI"
          value={result ? `${result.bmi.toFixed(1)} (${result.category})` : '—'}
        />
        <Stat
          label="Ideal range"
          value={`${formatTenths(min, weightUnit)}–${formatEstimate(max, weightUnit)}`}
        />
      </StatRow>
      <Text variant="small" tone="quiet">
        For{' '}
        {weightKg === undefined
          ? height
          : `${formatLoad(weightKg, weightUnit)} at ${height}`}
        . BMI cannot tell muscle from fat.
      </Text>
    </Card>
  );
}
