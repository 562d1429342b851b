import { useState, type ReactNode } from 'react';
import { DateField } from '@/components/forms/date-field';
import { EntryField, NumberField } from '@/components/forms/entry-field';
import { SegmentedField } from '@/components/forms/field';
import { NotesField } from '@/components/forms/limited-text-field';
import { useFormExit } from '@/components/forms/use-form-exit';
import { useApp } from '@/components/hooks/use-app';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { ScreenHeader } from '@/components/navigation/screen-header';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chips';
import { Screen } from '@/components/ui/screen';
import { Stat, StatRow } from '@/components/ui/stats';
import { View } from '@/components/ui/styled';
import { SwitchRow } from '@/components/ui/switch-row';
import { DISTANCE_LABELS, RUN_TYPE_LABELS } from '@/domain/running/run-labels';
import { STANDARD_DISTANCES } from '@/domain/running/run.types';
import { refOf } from '@/domain/time/stamp';
import { formatDuration } from '@/domain/time/time-format';
import { formatPace } from '@/domain/units/unit-format';
import { saveChange } from '@/state/saving';
import { showProblem } from '@/state/toast.actions';
import { NearMiss } from '../components/near-miss';
import { useRunForm } from '../hooks/use-run-form';

export function ManualRunScreen({
  navigation,
  route: { params }
}: ScreenProps<'ManualRun'>): ReactNode {
  const app = useApp();
  const log = useLog();
  const [original] = useState(() => params && log.runs.find(params.run));
  const form = useRunForm(original);
  const { details, change, distance, duration } = form;
  const { submitted, submit } = useFormExit(form.changed);
  const unit = log.settings().distanceUnit;

  function save(): void {
    const run = form.toRun();
    submit(
      () =>
        run
          ? saveChange(app, { save: { runs: [run] } })
          : showProblem(app, 'Correct the distance or the duration first'),
      run && !original
        ? () => navigation.replace('RunSummary', { run: refOf(run) })
        : undefined
    );
  }

  return (
    <Screen footer={<Button grow label="Save" onPress={save} />}>
      <ScreenHeader title={original && 'Edit run'} />
      {original?.measured ? (
        <Banner message="Correcting the distance or the time keeps the route, the splits and the GPS stretches." />
      ) : (
        <DateField value={details.day} onChange={day => change({ day })} />
      )}
      <View className="gap-1">
        <View className="flex-row gap-3">
          <NumberField
            grow
            label={`Distance (${unit})`}
            placeholder="0.00"
            entry={distance}
            submitted={submitted}
          />
          <EntryField
            grow
            label="Duration"
            placeholder="h:mm:ss"
            hint="2500 is 25:00"
            entry={duration}
            tidy={formatDuration}
            submitted={submitted}
          />
        </View>
        <ChipGroup label="Standard distances" scrolls>
          {STANDARD_DISTANCES.map(distanceM => (
            <Chip
              key={distanceM}
              label={DISTANCE_LABELS[distanceM]}
              selected={distance.value === distanceM}
              onPress={() => form.setExactDistance(distanceM)}
            />
          ))}
        </ChipGroup>
      </View>
      <Card>
        <StatRow>
          <Stat
            label="Time"
            value={duration.value ? formatDuration(duration.value) : '—'}
          />
          <Stat
            label="Pace"
            value={
              duration.value
                ? formatPace(duration.value, distance.value ?? 0, unit)
                : '—'
            }
          />
        </StatRow>
      </Card>
      <NearMiss distanceM={distance.value ?? 0} onUse={form.setExactDistance} />
      <View className="gap-2">
        <SegmentedField
          label="Type"
          options={RUN_TYPE_LABELS}
          value={details.type}
          onChange={type => change({ type })}
        />
        <SwitchRow
          label="Treadmill"
          value={details.treadmill}
          onChange={treadmill => change({ treadmill })}
        />
        <NotesField
          value={details.notes}
          onChange={notes => change({ notes })}
        />
      </View>
    </Screen>
  );
}
