import type { FeatureScreens } from '@/components/navigation/routes';
import { BodyScreen } from './screens/body-screen';
import { MeasurementEditorScreen } from './screens/measurement-editor-screen';

export const bodyScreens: FeatureScreens = {
  Body: { component: BodyScreen, title: 'Body', placement: 'tab' },
  MeasurementEditor: {
    component: MeasurementEditorScreen,
    title: 'Add measurement',
    placement: 'task'
  }
};
