import type { PropsWithChildren, ReactNode } from 'react';
import { View } from './styled';
import { Text } from './text';

/** The small uppercase heading above a list. */
export function SectionHeading({
  title,
  spaced
}: {
  title: string;
  spaced?: boolean;
}): ReactNode {
  return (
    <View
      className={
        spaced
          ? 'border-b border-border pt-5 pb-2'
          : 'border-b border-border pb-2'
      }
    >
      <Text role="heading" variant="overline" tone="quiet">
        {title}
      </Text>
    </View>
  );
}

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Small print below the rows. */
  footnote?: string;
}

export function Section({
  title,
  footnote,
  children
}: SectionProps): ReactNode {
  return (
    <View role="group" aria-label={title} className="pt-3">
      <SectionHeading title={title} />
      {children}
      {footnote ? (
        <Text variant="small" tone="quiet" className="pt-3">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
