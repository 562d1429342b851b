import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';

const SOURCES = {
  Strong: 'In its settings, export your workouts as CSV.',
  Hevy: 'In its settings, choose Export & Import Data.',
  FitNotes: 'In its settings, choose Spreadsheet Export.',
  'A watch or running app': 'Export each run as GPX.'
};

export function SourceGuide(): ReactNode {
  return (
    <Section
      title="Where to get the files"
      footnote="Choose one file or many, up to 50 MB each. They are read on this phone and go nowhere else."
    >
      {Object.entries(SOURCES).map(([name, steps]) => (
        <ListRow key={name} title={name} detail={steps} />
      ))}
    </Section>
  );
}
