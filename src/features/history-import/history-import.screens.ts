import type { FeatureScreens } from '@/components/navigation/routes';
import { AddHistoryScreen } from './screens/add-history-screen';

export const historyImportScreens: FeatureScreens = {
  AddHistory: {
    component: AddHistoryScreen,
    title: 'Add history',
    placement: 'task'
  }
};
