import type { ReactNode } from 'react';
import { useApp } from '@/components/hooks/use-app';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { Banner } from '@/components/ui/banner';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { View } from '@/components/ui/styled';
import { formatHeight, lengthUnitOf } from '@/domain/body/height';
import type { Settings } from '@/domain/settings';
import { countOf } from '@/lib/numbers';
import { updateSettings } from '@/state/settings.actions';
import { DeleteAll } from '../components/delete-all';
import { SexField, UnitFields } from '../components/profile-fields';
import { TypedSetting } from '../components/typed-setting';
import { useBackupFlows } from '../hooks/use-backup-flows';

export function SettingsScreen({
  navigation
}: ScreenProps<'Settings'>): ReactNode {
  const app = useApp();
  const log = useLog();
  const { exportAll, importBackup, progressDialog } = useBackupFlows();
  const settings = log.settings();
  const { heightCm, weightUnit, recoveryHours } = settings;
  const fields = {
    settings,
    onChange: (changed: Partial<Settings>) => updateSettings(app, changed)
  };
  const setAside = log.setAside().length;

  return (
    <Screen>
      <Section title="Units">
        <View className="pt-3">
          <UnitFields {...fields} />
        </View>
      </Section>
      <Section title="You">
        <TypedSetting
          setting="heightCm"
          title="Height"
          detail="For BMI and the ideal range"
          shownValue={
            heightCm === null
              ? 'Not set'
              : formatHeight(heightCm, lengthUnitOf(weightUnit))
          }
        />
        <TypedSetting
          setting="recoveryHours"
          title="Recovery window"
          detail="How long fatigue takes to fade"
          shownValue={`${recoveryHours} h`}
        />
        <View className="pt-3">
          <SexField {...fields} />
        </View>
      </Section>
      <Section
        title="Your data"
        footnote="An export is the only copy off this phone. Your log is in no cloud backup, and does not move to a new phone by itself."
      >
        <ListRow
          title="Export all data"
          detail="One JSON file, through the share sheet"
          onPress={exportAll}
        />
        <ListRow
          title="Import a backup"
          detail="Replaces everything with an exported file"
          onPress={importBackup}
        />
        <ListRow
          title="Add history from another app"
          detail="Strong, Hevy, FitNotes or GPX"
          onPress={() => navigation.navigate('AddHistory')}
        />
        <DeleteAll />
      </Section>
      {setAside > 0 && (
        <Banner
          message={`${countOf(setAside, 'damaged record')} set aside. The raw text goes into every export.`}
        />
      )}
      {progressDialog}
    </Screen>
  );
}
