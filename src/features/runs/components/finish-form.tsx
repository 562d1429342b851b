import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SegmentedField } from '@/components/forms/field';
import { NotesField } from '@/components/forms/limited-text-field';
import { useApp } from '@/components/hooks/use-app';
import { Banner } from '@/components/ui/banner';
import { elapsedSeconds, lastTapAt } from '@/domain/running/live-run';
import { RUN_TYPE_LABELS } from '@/domain/running/run-labels';
import { lengthOf } from '@/domain/running/track';
import { describeRecording } from '@/state/recorder.actions';
import { RunFigures } from './run-figures';

/** The type and notes of a recording whose clock has been stopped. */
export function FinishForm(): ReactNode {
  const app = useApp();
  const run = useStore(app.recorderStore, state => state.run);
  if (!run) return null;
  const { recording } = run;
  const distanceM = lengthOf(run.track.points);
  return (
    <>
      <RunFigures
        distanceM={distanceM}
        durationSec={Math.round(
          elapsedSeconds(recording, lastTapAt(recording))
        )}
      />
      {distanceM === 0 && (
        <Banner message="GPS measured no distance. You can save the run and add the distance with Edit." />
      )}
      <SegmentedField
        label="Type"
        options={RUN_TYPE_LABELS}
        value={recording.type}
        onChange={type => describeRecording(app, { type })}
      />
      <NotesField
        value={recording.notes}
        onChange={notes => describeRecording(app, { notes })}
      />
    </>
  );
}
