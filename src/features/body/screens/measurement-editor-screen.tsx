import { useState, type ReactNode } from 'react';
import { DateField } from '@/components/forms/date-field';
import { NumberField } from '@/components/forms/entry-field';
import { useNumberEntries } from '@/components/forms/use-entry';
import { useFormExit } from '@/components/forms/use-form-exit';
import { useApp } from '@/components/hooks/use-app';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { ScreenHeader } from '@/components/navigation/screen-header';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { View } from '@/components/ui/styled';
import type { Measurement } from '@/domain/body/measurement.types';
import { dayFromIso, isoDay } from '@/domain/time/day';
import { todayOf } from '@/services/clock';
import { deleteWithUndo, saveChange } from '@/state/saving';
import { showProblem } from '@/state/toast.actions';
import { measurementFields } from '../measurement-fields';

const BLANK = {
  weightKg: null,
  bodyFatPct: null,
  waistCm: null,
  chestCm: null,
  armCm: null,
  thighCm: null
};

export function MeasurementEditorScreen({
  route: { params }
}: ScreenProps<'MeasurementEditor'>): ReactNode {
  const app = useApp();
  const log = useLog();
  const [initial] = useState(
    (): Measurement =>
      log.measurements().find(({ id }) => id === params?.measurementId) ?? {
        id: app.services.newId(),
        date: isoDay(todayOf(app.services.clock)),
        createdAt: app.services.clock.now(),
        ...BLANK
      }
  );
  const [date, setDate] = useState(initial.date);
  const { entryOf, changed } = useNumberEntries();
  const { submitted, submit } = useFormExit(changed || date !== initial.date);
  const fields = measurementFields(log.settings().weightUnit).map(field => ({
    ...field,
    entry: entryOf(field.key, initial[field.key], field.rule)
  }));

  function save(): boolean {
    const measurement = { ...initial, date };
    for (const { key, name, entry } of fields) {
      if (entry.error !== undefined)
        return showProblem(app, `Correct the ${name.toLowerCase()} first`);
      measurement[key] = entry.value;
    }
    return saveChange(app, { save: { measurements: [measurement] } });
  }

  const remove = (): boolean =>
    deleteWithUndo(app, 'Measurement deleted', { measurements: [initial] });
  return (
    <Screen
      footer={
        <>
          {params && (
            <Button
              grow
              variant="danger"
              label="Delete"
              onPress={() => submit(remove)}
            />
          )}
          <Button grow label="Save" onPress={() => submit(save)} />
        </>
      }
    >
      <ScreenHeader title={params && 'Edit measurement'} />
      <DateField
        value={dayFromIso(date)}
        onChange={day => setDate(isoDay(day))}
      />
      {[0, 2, 4].map(start => (
        <View key={start} className="flex-row gap-3">
          {fields.slice(start, start + 2).map(({ key, name, rule, entry }) => (
            <NumberField
              key={key}
              grow
              label={`${name} (${rule.unit ?? '%'})`}
              placeholder={rule.required ? undefined : 'Optional'}
              entry={entry}
              submitted={submitted}
            />
          ))}
        </View>
      ))}
    </Screen>
  );
}
