import { createMemoryStores } from '../../dev/stand-ins/memory-stores';
import { watchStores } from '../../dev/stand-ins/watched-stores';

/** In-memory storage that lists its reads and writes, and can be told to fail. */
export function createFakeStores(instances = new Map()) {
  const fake = {
    instances,
    reads: [],
    writes: [],
    /** Given the number of each write since `reset`, from 1. */
    fails: (_number): boolean => false,
    reset(fails = (_number): boolean => false) {
      Object.assign(fake, { reads: [], writes: [], fails });
    },
    ...watchStores(createMemoryStores(instances), {
      afterRead: access => fake.reads.push(access),
      beforeWrite(access) {
        if (fake.fails(fake.writes.push(access))) throw new Error('Disk full');
      }
    })
  };
  return fake;
}

export const bytesOf = accesses =>
  accesses.reduce((sum, { text = '' }) => sum + Buffer.byteLength(text), 0);
