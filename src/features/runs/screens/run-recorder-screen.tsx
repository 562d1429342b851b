import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/hooks/use-app';
import type { ScreenProps } from '@/components/navigation/routes';
import { ScreenHeader } from '@/components/navigation/screen-header';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ask } from '@/components/ui/question';
import { Screen } from '@/components/ui/screen';
import { refOf } from '@/domain/time/stamp';
import { formatMinutes } from '@/domain/time/time-format';
import {
  discardRecording,
  pauseRun,
  resumeRun,
  saveRecordedRun,
  startRun
} from '@/state/recorder.actions';
import { FinishForm } from '../components/finish-form';
import { LiveReadouts } from '../components/live-readouts';
import {
  LocationProblemScreen,
  LocationWarning
} from '../components/location-problem';
import { useLocationAccess } from '../hooks/use-location-access';

export function RunRecorderScreen({
  navigation
}: ScreenProps<'RunRecorder'>): ReactNode {
  const app = useApp();
  const access = useLocationAccess();
  const clock = useStore(
    app.recorderStore,
    ({ run }) => run && (run.recording.pausedAt === null ? 'running' : 'paused')
  );
  const silentSince = useStore(
    app.recorderStore,
    ({ run }) => run?.recording.silentSince ?? null
  );
  const [step, setStep] = useState<'record' | 'finish' | 'leave'>('record');

  function finish(at?: number): void {
    pauseRun(app, at);
    setStep('finish');
  }

  function resume(): void {
    resumeRun(app);
    setStep('record');
  }

  function save(): void {
    const run = saveRecordedRun(app);
    if (!run) return;
    setStep('leave');
    navigation.replace('RunSummary', { run: refOf(run) });
  }

  function discard(): void {
    if (!discardRecording(app)) return;
    setStep('leave');
    navigation.goBack();
  }

  function askToDiscard(): void {
    ask({
      title: 'Discard this run?',
      message: 'Its time and route will be lost.',
      answers: [
        { label: 'Discard', variant: 'danger', onPress: discard },
        { label: 'Back to run' }
      ]
    });
  }

  if (step === 'leave') return <Screen />;
  if (!clock && access.readiness && access.readiness !== 'granted') {
    return <LocationProblemScreen problem={access.readiness} access={access} />;
  }

  const finishing = step === 'finish';
  const controls = clock ? (
    <>
      {clock === 'running' ? (
        <Button grow icon={Pause} label="Pause" onPress={() => pauseRun(app)} />
      ) : (
        <Button
          grow
          icon={Play}
          label="Resume"
          variant={finishing ? 'secondary' : 'primary'}
          onPress={resume}
        />
      )}
      {finishing ? (
        <Button grow label="Save" onPress={save} />
      ) : (
        <Button grow label="Finish" variant="secondary" onPress={finish} />
      )}
    </>
  ) : (
    <Button
      grow
      icon={Play}
      label="Start"
      disabled={!access.readiness}
      onPress={() => startRun(app)}
    />
  );

  return (
    <Screen footer={controls}>
      <ScreenHeader
        title={finishing ? 'Finish run' : 'Record run'}
        menu={
          clock
            ? {
                label: 'Run options',
                items: [
                  {
                    label: 'Discard run',
                    icon: Trash,
                    danger: true,
                    onPress: askToDiscard
                  }
                ]
              }
            : undefined
        }
      />
      {finishing ? (
        <FinishForm />
      ) : (
        <>
          <LocationWarning access={access} />
          <LiveReadouts />
        </>
      )}
      {silentSince !== null && (
        <Dialog
          title="Still running?"
          message={`This run has had no GPS fix for ${formatMinutes((app.services.clock.now() - silentSince) / 1000)}. If you keep going, that time counts.`}
        >
          <Button
            label="Finish at the last fix"
            onPress={() => finish(silentSince)}
          />
          <Button label="Keep going" variant="secondary" onPress={resume} />
        </Dialog>
      )}
    </Screen>
  );
}
