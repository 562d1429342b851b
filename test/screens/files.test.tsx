import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { historyPage } from '@/state/history.queries';
import { saveNote } from '@/state/note.actions';
import { pickedFile } from '../../dev/stand-ins/memory-files';
import {
  emptyPhone,
  mount,
  open,
  samplePhone,
  tap
} from '../support/native/mount';

// Here the code is compiled as for Hermes, and TextDecoder is Expo's.

async function pick(content, ...buttons) {
  const phone = emptyPhone();
  const bytes = Buffer.from(content);
  phone.services.files.pick = async () => [
    {
      ...pickedFile('file', { size: bytes.length }),
      read: async (offset, length) =>
        new Uint8Array(bytes.subarray(offset, offset + length))
    }
  ];
  await mount(phone);
  await open('Settings');
  for (const button of buttons) await tap(button);
  return phone;
}

test('an export comes back on another phone, in any script', async () => {
  const { app, services } = await samplePhone();
  saveNote(app, { ...app.log.notes()[0], body: 'é深蹲🏋'.repeat(15_000) });
  await mount({ app });
  await open('Settings');
  await tap(/^Export all data/);
  const [pieces] = services.files.exports.values();
  screen.unmount();

  const other = await pick(pieces.join(''), /^Import a backup/);
  expect(screen.getByText(/9 workouts, 5 runs/)).toBeOnTheScreen();
  await tap('Replace all data');
  expect(other.app.log.notes()).toEqual(app.log.notes());
});

test('a file that is not text is refused with its reason', async () => {
  await pick([0xff, 0xd8, 0xff], /^Import a backup/);
  expect(screen.getByText(/not UTF-8 text/)).toBeOnTheScreen();
});

test.each(['hevy.csv', 'run.gpx'])('%s is previewed and added', async name => {
  const content = readFileSync(require.resolve(`../fixtures/history/${name}`));
  const { app } = await pick(content, /^Add history/, 'Choose files');
  await tap(/^Add \d/);
  expect(historyPage(app.log, 'all', 1).months).toHaveLength(1);
});
