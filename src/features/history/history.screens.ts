import type { FeatureScreens } from '@/components/navigation/routes';
import { HistoryScreen } from './screens/history-screen';

export const historyScreens: FeatureScreens = {
  History: { component: HistoryScreen, title: 'History', placement: 'tab' }
};
