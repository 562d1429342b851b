import type { FeatureScreens } from '@/components/navigation/routes';
import { NoteEditorScreen } from './screens/note-editor-screen';
import { NotebookScreen } from './screens/notebook-screen';

export const notebookScreens: FeatureScreens = {
  Notebook: { component: NotebookScreen, title: 'Notebook', placement: 'page' },
  NoteEditor: { component: NoteEditorScreen, title: 'Note', placement: 'task' }
};
