import { useEffect, useState, type ReactNode } from 'react';
import { NumberField } from '@/components/forms/entry-field';
import { useNumberEntry } from '@/components/forms/use-entry';
import { askToDropChanges } from '@/components/forms/use-form-exit';
import { useApp } from '@/components/hooks/use-app';
import { useSettings } from '@/components/hooks/use-log';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { lengthUnitOf } from '@/domain/body/height';
import { RANGES } from '@/domain/limits';
import { updateSettings } from '@/state/settings.actions';
import { useHeightEntry } from '../hooks/use-height-entry';
import { HeightField } from './profile-fields';

interface EditorProps {
  submitted: boolean;
  /** Told the value as it is typed, or undefined while it is not valid. */
  onValue: (value: number | null | undefined) => void;
}

function HeightEditor({ submitted, onValue }: EditorProps): ReactNode {
  const { heightCm, weightUnit } = useSettings();
  const entry = useHeightEntry(heightCm, lengthUnitOf(weightUnit));
  useEffect(() => onValue(entry.value), [entry.value, onValue]);
  return <HeightField entry={entry} submitted={submitted} />;
}

function RecoveryEditor({ submitted, onValue }: EditorProps): ReactNode {
  const entry = useNumberEntry(useSettings().recoveryHours, {
    range: RANGES.recoveryHours,
    whole: true,
    required: true
  });
  useEffect(() => onValue(entry.value), [entry.value, onValue]);
  return <NumberField label="Hours" entry={entry} submitted={submitted} />;
}

const EDITORS = { heightCm: HeightEditor, recoveryHours: RecoveryEditor };

interface TypedSettingProps {
  setting: keyof typeof EDITORS;
  title: string;
  detail: string;
  shownValue: string;
}

/** A row that opens a sheet, so that a half-typed number is never saved. */
export function TypedSetting({
  setting,
  title,
  detail,
  shownValue
}: TypedSettingProps): ReactNode {
  const app = useApp();
  const stored = useSettings()[setting];
  const [stage, setStage] = useState<'closed' | 'open' | 'submitted'>('closed');
  const [value, setValue] = useState<number | null | undefined>(stored);
  const close = (): void => setStage('closed');
  const Editor = EDITORS[setting];
  return (
    <>
      <ListRow
        title={title}
        detail={detail}
        value={shownValue}
        onPress={() => setStage('open')}
      />
      <Sheet
        title={title}
        open={stage !== 'closed'}
        guarded={value !== stored}
        onClose={value === stored ? close : () => askToDropChanges(close)}
      >
        <Editor submitted={stage === 'submitted'} onValue={setValue} />
        <Button
          label="Save"
          onPress={() =>
            setStage(
              value !== undefined && updateSettings(app, { [setting]: value })
                ? 'closed'
                : 'submitted'
            )
          }
        />
      </Sheet>
    </>
  );
}
