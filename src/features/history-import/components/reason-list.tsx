import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { ShortList } from '@/components/ui/short-list';

interface ReasonListProps {
  title: string;
  noun: string;
  first: number;
  tone?: ListRowProps['titleTone'];
  items: readonly { what: string; why: string }[];
}

/** Things that do not come in, each with its reason. */
export function ReasonList({
  title,
  tone,
  ...list
}: ReasonListProps): ReactNode {
  if (list.items.length === 0) return null;
  return (
    <Section title={title}>
      <ShortList {...list}>
        {({ what, why }, i) => (
          <ListRow key={i} title={what} titleTone={tone} detail={why} />
        )}
      </ShortList>
    </Section>
  );
}
