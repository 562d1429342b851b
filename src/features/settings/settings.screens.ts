import type { FeatureScreens } from '@/components/navigation/routes';
import { SettingsScreen } from './screens/settings-screen';

export const settingsScreens: FeatureScreens = {
  Settings: { component: SettingsScreen, title: 'Settings', placement: 'page' }
};
