import type { ReactNode } from 'react';
import { Field, SegmentedField } from '@/components/forms/field';
import { Input } from '@/components/ui/input';
import { View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import { describeHeightRange } from '@/domain/body/height';
import type { Settings } from '@/domain/settings';
import type { HeightEntry } from '../hooks/use-height-entry';

interface SettingsFieldsProps {
  settings: Settings;
  onChange: (changed: Partial<Settings>) => void;
}

export function UnitFields({
  settings,
  onChange
}: SettingsFieldsProps): ReactNode {
  return (
    <View className="flex-row gap-3">
      <SegmentedField
        grow
        label="Weight"
        options={{ kg: 'kg', lb: 'lb' }}
        value={settings.weightUnit}
        onChange={weightUnit => onChange({ weightUnit })}
      />
      <SegmentedField
        grow
        label="Distance"
        options={{ km: 'km', mi: 'mi' }}
        value={settings.distanceUnit}
        onChange={distanceUnit => onChange({ distanceUnit })}
      />
    </View>
  );
}

export function SexField({
  settings,
  onChange
}: SettingsFieldsProps): ReactNode {
  return (
    <SegmentedField
      label="Sex"
      options={{ f: 'Female', m: 'Male', unspecified: 'Unspecified' }}
      value={settings.sex}
      onChange={sex => onChange({ sex })}
    />
  );
}

export function HeightField({
  entry,
  submitted
}: {
  entry: HeightEntry;
  submitted: boolean;
}): ReactNode {
  const error = submitted ? entry.error : undefined;
  return (
    <Field label="Height" hint={describeHeightRange(entry.unit)} error={error}>
      <View className="flex-row gap-3">
        {(entry.unit === 'cm' ? ['cm'] : ['ft', 'in']).map((unit, index) => (
          <View key={unit} className="flex-1 justify-center">
            <Input
              label={`Height (${unit})`}
              inputMode={unit === 'ft' ? 'numeric' : 'decimal'}
              enterKeyHint="done"
              selectTextOnFocus
              invalid={Boolean(error)}
              value={entry.texts[index]}
              onChangeText={text => entry.setText(index, text)}
            />
            <Text
              aria-hidden
              tone="quiet"
              className="pointer-events-none absolute right-3"
            >
              {unit}
            </Text>
          </View>
        ))}
      </View>
    </Field>
  );
}
