import type { ReactNode } from 'react';
import { useSettings } from '@/components/hooks/use-log';
import { Card } from '@/components/ui/card';
import { Stat, StatRow } from '@/components/ui/stats';
import type { Run } from '@/domain/running/run.types';
import { formatDuration } from '@/domain/time/time-format';
import { formatDistance, formatPace } from '@/domain/units/unit-format';

export function RunFigures({
  distanceM,
  durationSec
}: Pick<Run, 'distanceM' | 'durationSec'>): ReactNode {
  const { distanceUnit } = useSettings();
  return (
    <Card>
      <StatRow>
        <Stat
          label="Distance"
          value={formatDistance(distanceM, distanceUnit)}
        />
        <Stat label="Duration" value={formatDuration(durationSec)} />
        <Stat
          label="Pace"
          value={formatPace(durationSec, distanceM, distanceUnit)}
        />
      </StatRow>
    </Card>
  );
}
