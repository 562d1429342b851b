import type { ReactNode } from 'react';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';

interface NewBest {
  title: string;
  kind: string;
  value: string;
  /** Null for a first result. */
  previous: { value: string; margin: string } | null;
  onPress: () => void;
}

/** What a workout or a run has just bettered. */
export function NewBests({ bests }: { bests: NewBest[] }): ReactNode {
  if (bests.length === 0) return null;
  return (
    <Section title="New bests">
      {bests.map(({ kind, previous, ...row }, index) => (
        <ListRow
          key={index}
          {...row}
          detail={previous ? `${kind} · was ${previous.value}` : kind}
          valueDetail={previous?.margin ?? 'First result'}
          valueDetailTone="accent"
        />
      ))}
    </Section>
  );
}
