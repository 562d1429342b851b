import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

import { createMmkvStores } from '@/device/mmkv-stores';

jest.mock('react-native-mmkv', () => ({
  deleteMMKV: jest.fn(() => true),
  existsMMKV: jest.fn(),
  createMMKV: jest.fn(() => {
    const values = new Map();
    return {
      getString: key => values.get(key),
      set: (key, value) => void values.set(key, value),
      remove: key => values.delete(key),
      contains: key => values.has(key),
      getAllKeys: () => [...values.keys()],
      clearAll: () => values.clear()
    };
  })
}));

let stores;
let live;
let native;

beforeEach(() => {
  jest.clearAllMocks();
  stores = createMmkvStores();
  live = stores.open('live');
  native = createMMKV.mock.results[0].value;
  live.set('draft', '{}');
});

it('opens each instance once, set to recover from damage', () => {
  expect(stores.open('live').get('draft')).toBe('{}');
  expect(createMMKV.mock.calls).toEqual([
    [{ id: 'live', recoveryStrategy: 'recover-on-error' }]
  ]);
});

it('deletes a key, whether or not it is there', () => {
  live.set('run', '');
  live.delete('draft');
  live.delete('draft');
  expect(live.get('draft')).toBeUndefined();
  expect(live.keys()).toEqual(['run']);
});

it('throws when a write or a delete fails', () => {
  native.set = () => {
    throw new Error('Failed to set value');
  };
  native.remove = () => false;
  expect(() => live.set('draft', '[]')).toThrow('Failed to set value');
  expect(() => live.delete('draft')).toThrow('could not remove "draft"');
});

it('clears one instance, which stays usable', () => {
  stores.open('records').set('settings', '{}');
  stores.clear('live');
  live.set('run', '');
  expect(live.keys()).toEqual(['run']);
  expect(stores.open('records').keys()).toEqual(['settings']);
});

it('destroys a retired instance without opening it', () => {
  stores.destroy('retired');
  expect(deleteMMKV).toHaveBeenCalledWith('retired');
  expect(createMMKV).toHaveBeenCalledTimes(1);
});

it('refuses to destroy an open instance', () => {
  expect(() => stores.destroy('live')).toThrow('is open');
  expect(deleteMMKV).not.toHaveBeenCalled();
});

it('throws only when files that it could not destroy are still there', () => {
  deleteMMKV.mockReturnValueOnce(false).mockReturnValueOnce(false);
  existsMMKV.mockImplementation(name => name === 'stuck');
  expect(() => stores.destroy('never-written')).not.toThrow();
  expect(() => stores.destroy('stuck')).toThrow('could not destroy "stuck"');
});
