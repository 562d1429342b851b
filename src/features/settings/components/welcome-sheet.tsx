import { useState, type ReactNode } from 'react';
import { askToDropChanges } from '@/components/forms/use-form-exit';
import { useApp } from '@/components/hooks/use-app';
import { useSettings } from '@/components/hooks/use-log';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import { lengthUnitOf } from '@/domain/body/height';
import { updateSettings } from '@/state/settings.actions';
import { useHeightEntry } from '../hooks/use-height-entry';
import { HeightField, SexField, UnitFields } from './profile-fields';

/** Shown at the first launch, and never again once it is saved or skipped. */
export function WelcomeSheet(): ReactNode {
  const app = useApp();
  const stored = useSettings();
  const [open, setOpen] = useState(!stored.welcomed);
  const [settings, setSettings] = useState(stored);
  const [submitted, setSubmitted] = useState(false);
  const height = useHeightEntry(null, lengthUnitOf(settings.weightUnit));
  const fields = {
    settings,
    onChange: (changed: object) => setSettings({ ...settings, ...changed })
  };
  const changed = settings !== stored || height.value !== null;

  function skip(): void {
    setOpen(false);
    updateSettings(app, { welcomed: true });
  }

  function save(): void {
    setSubmitted(true);
    if (
      height.error === undefined &&
      updateSettings(app, {
        ...settings,
        heightCm: height.value,
        welcomed: true
      })
    )
      setOpen(false);
  }

  return (
    <Sheet
      title="Welcome to Chalkmile"
      open={open}
      guarded={changed}
      onClose={changed ? () => askToDropChanges(skip) : skip}
    >
      <Text tone="quiet">
        Your log stays on this phone. All of this is optional, and can be
        changed in Settings.
      </Text>
      <UnitFields {...fields} />
      <HeightField entry={height} submitted={submitted} />
      <SexField {...fields} />
      <View className="flex-row gap-2 pt-2">
        <Button grow variant="secondary" label="Skip" onPress={skip} />
        <Button grow label="Save" onPress={save} />
      </View>
    </Sheet>
  );
}
