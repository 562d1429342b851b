import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/hooks/use-app';
import { useNavigator } from '@/components/navigation/use-navigator';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { LocationAccessFlow } from '../hooks/use-location-access';

const PROBLEMS = {
  denied: {
    title: 'Location permission is denied',
    message:
      'Chalkmile needs your location to measure distance and pace. It never leaves this phone.'
  },
  approximate: {
    title: 'Precise location is off',
    message:
      'An approximate location is too rough to measure a run. Turn on precise location for Chalkmile.'
  },
  off: {
    title: 'Location is turned off',
    message: 'Turn on the phone’s location services to record a run.'
  },
  failed: {
    title: 'GPS could not be started',
    message: 'Check the phone’s location settings, then try again.'
  }
};

/** In place of the recorder, when a run cannot be started. */
export function LocationProblemScreen({
  problem,
  access
}: {
  problem: keyof typeof PROBLEMS;
  access: LocationAccessFlow;
}): ReactNode {
  const navigation = useNavigator();
  const { title, message } = PROBLEMS[problem];
  return (
    <Screen>
      <EmptyState
        icon={MapPinOff}
        title={title}
        message={`${message} You can also type in the distance and time.`}
      >
        <Button
          label="Manual run"
          onPress={() => navigation.replace('ManualRun')}
        />
        <Button
          label="Open Settings"
          variant="secondary"
          onPress={access.openSettings}
        />
        <Button label="Try again" variant="quiet" onPress={access.retry} />
      </EmptyState>
    </Screen>
  );
}

/** On the recorder: what keeps fixes from arriving, now or once it is locked. */
export function LocationWarning({
  access
}: {
  access: LocationAccessFlow;
}): ReactNode {
  const tracking = useStore(useApp().recorderStore, state => state.tracking);
  const { readiness, askForBackground, openSettings } = access;
  const settings = (
    <Button label="Open Settings" variant="secondary" onPress={openSettings} />
  );
  if (readiness && readiness !== 'granted') {
    return (
      <Banner tone="danger" {...PROBLEMS[readiness]}>
        {settings}
      </Banner>
    );
  }
  if (tracking !== 'foreground') return null;
  return (
    <Banner
      tone="caution"
      title="Tracking stops when the screen is locked"
      message="The screen stays on while you record. To run with it locked, allow location all the time."
    >
      {askForBackground ? (
        <Button
          label="Allow all the time"
          variant="secondary"
          onPress={askForBackground}
        />
      ) : (
        settings
      )}
    </Banner>
  );
}
