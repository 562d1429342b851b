import { getDocumentAsync } from 'expo-document-picker';

import { dropPickedCopies, pick } from '@/device/picked-files';

import {
  contentsOf,
  Directory,
  disk,
  File,
  FileMode,
  Paths,
  resetDisk
} from './fake-file-system';

jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const cached = () => Object.keys(contentsOf(Paths.cache));
const asset = (name, copy) => ({
  name,
  uri: `file:///cache/DocumentPicker/${copy}`,
  lastModified: 0
});

beforeEach(() => {
  jest.restoreAllMocks();
  resetDisk(Paths.cache, {
    'DocumentPicker/1.csv': '0123456789',
    'DocumentPicker/2.gpx': 'é',
    'font.ttf': ''
  });
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [asset('strong.csv', '1.csv'), asset('Morning run.gpx', '2.gpx')]
  });
});

it.each([true, false])(
  'offers every kind of file, with multiple %s',
  async multiple => {
    await pick({ multiple });
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: '*/*',
      multiple,
      copyToCacheDirectory: true
    });
  }
);

it('gives no files when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pick({ multiple: false })).toEqual([]);
});

it("gives the user's name and a size in bytes, though the picker gave no size", async () => {
  expect(await pick({ multiple: true })).toMatchObject([
    { name: 'strong.csv', size: 10 },
    { name: 'Morning run.gpx', size: 2 }
  ]);
});

it('reads chunks in any order, short only at the end', async () => {
  const open = jest.spyOn(File.prototype, 'open');
  const [file] = await pick({ multiple: true });
  const chunks = await Promise.all(
    [4, 0, 8, 12].map(offset => file.read(offset, 4))
  );
  expect(chunks.map(String)).toEqual(['4567', '0123', '89', '']);
  expect(open).toHaveBeenCalledWith(FileMode.ReadOnly);
  expect(disk.openHandles).toBe(0);
});

it('deletes the cached copy on release, however often it is released', async () => {
  const [file] = await pick({ multiple: true });
  file.release();
  file.release();
  expect(cached()).toEqual(['DocumentPicker/2.gpx', 'font.ttf']);
  await expect(file.read(0, 1)).rejects.toThrow('does not exist');
});

it('drops the copies that were never released, at the next try if need be', () => {
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('failed to delete');
  });
  dropPickedCopies();
  expect(cached()).toHaveLength(3);
  dropPickedCopies();
  expect(cached()).toEqual(['font.ttf']);
});
