import { act, screen } from '@testing-library/react-native';
import { launch, publishLog } from '@/state/app';
import { VERSION_KEY } from '@/storage/instance';
import { mount, samplePhone, startUpperA, tap } from '../support/native/mount';

test('a screen that throws keeps the draft, and the app recovers', async () => {
  const phone = await samplePhone();
  startUpperA(phone);
  await mount(phone);
  await tap('Set 1 done', 'checkbox');
  const draft = phone.draft();

  const report = jest.spyOn(console, 'error').mockImplementation();
  const settings = () => {
    throw new Error('Broken');
  };
  act(() =>
    phone.app.logStore.setState({ log: { ...phone.app.log, settings } })
  );
  report.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  act(() => publishLog(phone.app));
  await tap('Back to Today');
  await tap(/^Workout in/);
  expect(screen.getByText('1 of 16')).toBeOnTheScreen();
  expect(phone.relaunch().draftStore.getState().draft).toEqual(draft);
});

test('a log from a newer version is explained and left alone', async () => {
  const { stores, services } = await samplePhone();
  for (const instance of stores.instances.values())
    instance.set(VERSION_KEY, '999');
  stores.reset();

  await mount(launch(services));
  expect(
    screen.getByText('This log needs a newer Chalkmile')
  ).toBeOnTheScreen();
  expect(stores.writes).toEqual([]);
});
