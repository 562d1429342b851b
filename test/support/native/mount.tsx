import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRoot } from '@/app/create-root';
import { SCREENS } from '@/app/screens';
import { planFromTemplate } from '@/domain/lifting/draft';
import { startWorkout } from '@/state/draft.actions';
import { updateSettings } from '@/state/settings.actions';
import { restoreBackup } from '@/state/backup.actions';
import { sampleLog } from '../../../dev/sample/sample-log';
import { openPhone } from '../phone';
import { settle } from './layout';

const THREE_WEEKS = { days: 21, workouts: 9, runs: 5, dense: false };

/** An empty log, past the first launch. */
export function emptyPhone() {
  const phone = openPhone();
  updateSettings(phone.app, { welcomed: true });
  return phone;
}

export async function samplePhone() {
  const phone = openPhone();
  await restoreBackup(phone.app, sampleLog(THREE_WEEKS, phone.services.clock));
  return phone;
}

/** Starts the sample's template that opens with Bench Press. */
export function startUpperA({ app }) {
  const template = app.log.templates().find(({ name }) => name === 'Upper A');
  startWorkout(app, planFromTemplate(template));
}

/** Draws the real root for a phone, or for any other result of a launch. */
export async function mount(launched) {
  const Root = createRoot(launched);
  render(<Root />);
  await settle();
}

export async function open(name, params?) {
  const { navigation } = screen.UNSAFE_getByType(SCREENS.Today.component).props;
  const route = SCREENS[name].placement === 'tab' ? `${name}Tab` : name;
  act(() => navigation.navigate(route, params));
  await settle();
}

export const isOpen = name =>
  screen.UNSAFE_queryByType(SCREENS[name].component) !== null;

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await settle();
}
