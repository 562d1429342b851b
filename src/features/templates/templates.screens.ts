import type { FeatureScreens } from '@/components/navigation/routes';
import { TemplateEditorScreen } from './screens/template-editor-screen';
import { TemplatesScreen } from './screens/templates-screen';

export const templateScreens: FeatureScreens = {
  Templates: {
    component: TemplatesScreen,
    title: 'Templates',
    placement: 'page'
  },
  TemplateEditor: {
    component: TemplateEditorScreen,
    title: 'New template',
    placement: 'task'
  }
};
