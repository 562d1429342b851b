import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { nearMissOf } from '@/domain/running/efforts';
import { describeNearMiss } from '@/domain/running/run-labels';

/** Offers the standard distance that a run is just short of, if there is one. */
export function NearMiss({
  distanceM,
  onUse
}: {
  distanceM: number;
  onUse: (officialM: number) => void;
}): ReactNode {
  const miss = nearMissOf(distanceM);
  if (!miss) return null;
  return (
    <Banner
      title={describeNearMiss(miss)}
      message="It counts for that best only at the full distance."
    >
      <Button
        variant="secondary"
        label="Use the official distance"
        onPress={() => onUse(miss.distanceM)}
      />
    </Banner>
  );
}
