import type { ReactNode } from 'react';
import { useLog } from '@/components/hooks/use-log';
import { SetGroup } from '@/components/training/set-group';
import { Section } from '@/components/ui/section';
import { ShortList } from '@/components/ui/short-list';
import { doneSetsOf } from '@/domain/lifting/session';
import { dayOf } from '@/domain/time/stamp';
import { formatDay } from '@/domain/time/time-format';
import type { LiftViewProps } from './lift-view.types';

export function RecentSets({
  exercise,
  sessions,
  onOpen
}: Omit<LiftViewProps, 'metric'>): ReactNode {
  const log = useLog();
  return (
    <Section title="Recent sets">
      <ShortList items={[...sessions].reverse()} first={2} noun="workouts">
        {session => (
          <SetGroup
            key={session.id}
            title={formatDay(dayOf(session), 'full')}
            sets={doneSetsOf(
              log.workouts.find(session)?.exercises ?? [],
              exercise.id
            )}
            kind={exercise.kind}
            onPress={() => onOpen(session)}
          />
        )}
      </ShortList>
    </Section>
  );
}
