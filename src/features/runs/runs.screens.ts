import type { FeatureScreens } from '@/components/navigation/routes';
import { ManualRunScreen } from './screens/manual-run-screen';
import { RunDetailScreen } from './screens/run-detail-screen';
import { RunRecorderScreen } from './screens/run-recorder-screen';
import { RunSummaryScreen } from './screens/run-summary-screen';

export const runScreens: FeatureScreens = {
  RunRecorder: {
    component: RunRecorderScreen,
    title: 'Record run',
    placement: 'task'
  },
  ManualRun: {
    component: ManualRunScreen,
    title: 'Manual run',
    placement: 'task'
  },
  RunSummary: {
    component: RunSummaryScreen,
    title: 'Run saved',
    placement: 'task'
  },
  RunDetail: { component: RunDetailScreen, title: 'Run', placement: 'page' }
};
