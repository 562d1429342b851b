import type { FeatureScreens } from '@/components/navigation/routes';
import { TodayScreen } from './screens/today-screen';

export const todayScreens: FeatureScreens = {
  Today: { component: TodayScreen, title: 'Today', placement: 'tab' }
};
