import { isAvailableAsync, shareAsync } from 'expo-sharing';

import {
  createExport,
  removeExports,
  shareExport
} from '@/device/export-files';

import { contentsOf, disk, File, Paths, resetDisk } from './fake-file-system';

jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system'));
jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(),
  shareAsync: jest.fn()
}));

const NAME = 'chalkmile-backup-2027-01-07.json';
const EARLIER = 'chalkmile-backup-2026-12-31.json';
const documents = () => contentsOf(Paths.document);

function startExport(...pieces) {
  const writer = createExport(NAME);
  for (const piece of pieces) writer.write(piece);
  return writer;
}

beforeEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockReset();
  isAvailableAsync.mockResolvedValue(true);
  resetDisk(Paths.document);
});

describe('writing', () => {
  it('writes UTF-8 under a temporary name, then moves it', () => {
    const writer = startExport('{"note":', '"Überzug 🏋️"}');
    expect(Object.keys(documents())).toEqual([`${NAME}.partial`]);
    writer.finish();
    expect(documents()).toEqual({ [NAME]: '{"note":"Überzug 🏋️"}' });
    expect(disk.openHandles).toBe(0);
  });

  it('replaces earlier exports only once the new one is complete', () => {
    const before = { [NAME]: 'old', [EARLIER]: 'older', 'mmkv/live': 'log' };
    resetDisk(Paths.document, before);
    const writer = startExport('new');
    expect(documents()).toMatchObject(before);
    writer.finish();
    expect(documents()).toEqual({ [NAME]: 'new', 'mmkv/live': 'log' });
  });

  it('starts afresh over what a killed export left', () => {
    resetDisk(Paths.document, { [`${NAME}.partial`]: 'half of a long file' });
    startExport('new').finish();
    expect(documents()).toEqual({ [NAME]: 'new' });
  });

  it('keeps the old export when the new one is abandoned', () => {
    resetDisk(Paths.document, { [NAME]: 'old' });
    startExport('half').abandon();
    expect(documents()).toEqual({ [NAME]: 'old' });
    expect(disk.openHandles).toBe(0);
  });

  it('can be abandoned after a failed finish', () => {
    jest.spyOn(File.prototype, 'moveSync').mockImplementation(() => {
      throw new Error('No space left');
    });
    const writer = startExport('new');
    expect(writer.finish).toThrow('No space left');
    writer.abandon();
    expect(documents()).toEqual({});
  });

  it('keeps a finished export that is then abandoned', () => {
    const writer = startExport('new');
    writer.finish();
    writer.abandon();
    expect(documents()).toEqual({ [NAME]: 'new' });
  });

  it.each(['backup.json', 'mmkv', 'chalkmile-/../mmkv/a.json'])(
    'refuses the name %s',
    name => {
      expect(() => createExport(name)).toThrow(name);
      expect(documents()).toEqual({});
    }
  );
});

it('removes finished and unfinished exports, and nothing else', () => {
  const others = {
    'mmkv/records': 'log',
    'mmkv/records.crc': 'crc',
    'library.json': '{}',
    'chalkmile-folder.json/file': ''
  };
  resetDisk(Paths.document, {
    ...others,
    [EARLIER]: '',
    [`${NAME}.partial`]: ''
  });
  removeExports();
  expect(documents()).toEqual(others);
});

describe('sharing', () => {
  beforeEach(() => resetDisk(Paths.document, { [NAME]: '{}' }));

  it('opens the share sheet on the file', async () => {
    expect(await shareExport(NAME)).toBe('opened');
    expect(shareAsync).toHaveBeenCalledWith(`file:///documents/${NAME}`, {
      mimeType: 'application/json'
    });
  });

  it.each([
    ['there is no sharing', () => isAvailableAsync.mockResolvedValue(false)],
    ['the sheet fails to open', () => shareAsync.mockRejectedValue(new Error())]
  ])('is unavailable and keeps the file when %s', async (_, arrange) => {
    arrange();
    expect(await shareExport(NAME)).toBe('unavailable');
    expect(documents()).toEqual({ [NAME]: '{}' });
  });
});
