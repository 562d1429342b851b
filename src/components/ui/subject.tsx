import type { ReactNode } from 'react';
import { Section } from './section';
import { View } from './styled';
import { Text } from './text';

/** The name of what a screen is about, as its first line. */
export function Subject({
  name,
  detail
}: {
  name: string;
  detail: string;
}): ReactNode {
  return (
    <View className="gap-1">
      <Text role="heading" variant="headline">
        {name}
      </Text>
      <Text tone="quiet">{detail}</Text>
    </View>
  );
}

export function NotesSection({ notes }: { notes: string }): ReactNode {
  if (notes.trim() === '') return null;
  return (
    <Section title="Notes">
      <Text selectable className="pt-3">
        {notes}
      </Text>
    </Section>
  );
}
