import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Stat, StatRow } from '@/components/ui/stats';
import { Subject } from '@/components/ui/subject';
import { Text } from '@/components/ui/text';
import { formatDay } from '@/domain/time/time-format';
import { countOf, formatWhole } from '@/lib/numbers';
import type { HistoryPreview } from '@/state/history-import.actions';
import { additionsOf, countsOf, listOf } from '../plan-wording';

export function PreviewSummary({
  sources,
  plan
}: Pick<HistoryPreview, 'sources' | 'plan'>): ReactNode {
  const { counts, days, runs } = plan;
  const apps = [...new Set(sources.map(source => source.app))];
  const names = [...new Set(sources.map(source => source.fileName))];
  const dates = [...new Set(days ? [days.first, days.last] : [])];
  const known = countsOf({
    workout: counts.knownWorkouts,
    run: counts.knownRuns
  });
  const already = known && `Already in your log: ${known}.`;
  const detail = [
    dates.map(day => formatDay(day)).join(' – '),
    names.length === 1 ? names[0] : countOf(names.length, 'file')
  ];
  const overlap = [
    already,
    counts.grownWorkouts > 0 &&
      `New sets join ${countOf(counts.grownWorkouts, 'workout')} that you added before.`
  ];
  return (
    <>
      <Subject
        name={`From ${listOf(apps)}`}
        detail={detail.filter(Boolean).join('\n')}
      />
      {additionsOf(plan) ? (
        <Card>
          <StatRow>
            <Stat label="New workouts" value={formatWhole(counts.workouts)} />
            <Stat label="New sets" value={formatWhole(counts.sets)} />
            <Stat label="New runs" value={formatWhole(runs.length)} />
          </StatRow>
          <Text variant="small" tone="quiet">
            {overlap.filter(Boolean).join(' ') ||
              'None of this has been added before.'}
          </Text>
        </Card>
      ) : (
        <Banner
          title="Nothing new to add"
          message={already || 'Every row is left out, for the reasons below.'}
        />
      )}
    </>
  );
}
