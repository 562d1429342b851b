import type { FeatureScreens } from '@/components/navigation/routes';
import { MoreScreen } from './screens/more-screen';

export const moreScreens: FeatureScreens = {
  More: { component: MoreScreen, title: 'More', placement: 'tab' }
};
