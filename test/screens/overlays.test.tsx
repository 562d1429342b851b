import { screen } from '@testing-library/react-native';
import { mount, open, samplePhone, tap } from '../support/native/mount';
import { openPhone } from '../support/phone';

test('the first launch’s sheet draws', async () => {
  await mount(openPhone());
  expect(screen.getByText('Welcome to Chalkmile')).toBeOnTheScreen();
});

test.each([
  ['Choose a template', 'Today', ['Start from template']],
  ['Hamstrings', 'Today', [/by muscle/i]],
  ['Recent', 'EditWorkout', ['Add exercise']],
  ['Primary muscles', 'EditWorkout', ['Add exercise', 'Add custom exercise']],
  ['Jun 2026', 'ManualRun', [/^Date/]],
  ['Type DELETE to confirm', 'Settings', ['Delete all data']],
  ['Save', 'Settings', [/^Height/]],
  ['Add past workout', 'History', ['Add to history']],
  ['Keep in history', 'Today', ['Start empty workout', 'Finish']],
  ['Undo', 'Today', [/^Easy run/, 'Delete']]
])('the overlay with “%s” draws', async (text, name, taps) => {
  await mount(await samplePhone());
  await open(name);
  for (const each of taps) await tap(each);
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
});
