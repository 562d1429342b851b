import { readFileSync } from 'node:fs';
import { MIGRATIONS } from '@/storage/migrations';
import { summarise } from '../../dev/report/summarise';
import { restoredPhone } from '../support/backups';
import { contentsOf } from '../support/log-contents';
import { openPhone } from '../support/phone';

// These files are what users have. They must never be edited or made anew.
const frozen = name =>
  readFileSync(`test/fixtures/version-1/${name}.json`, 'utf8');

const storedInstances = () =>
  new Map(
    Object.entries(JSON.parse(frozen('store'))).map(([name, values]) => [
      name,
      new Map(Object.entries(values))
    ])
  );

const SOURCES = {
  store: async () => openPhone({ instances: storedInstances() }),
  backup: () => restoredPhone(frozen('backup'))
};

const released = MIGRATIONS.length;
afterEach(() => MIGRATIONS.splice(released));

describe.each(Object.keys(SOURCES))('a version 1 %s', source => {
  test('opens whole', async () => {
    const { app } = await SOURCES[source]();
    expect(JSON.parse(JSON.stringify(contentsOf(app)))).toMatchObject(
      JSON.parse(frozen('contents'))
    );
    expect(summarise(app.log)).toMatchObject({
      liftBests: { 'Bench Press': { e1rmKg: 116.67, maxWeightKg: 100 } },
      runBests: { 1000: 300, 5000: 1600 }
    });
    expect(app.log.notices()).toEqual([]);
  });

  test('goes through a migration exactly once', async () => {
    const retitle = note => ({ ...note, title: `${note.title}!` });
    MIGRATIONS.push({
      storedValue: (key, value) =>
        key.startsWith('notes:') ? value.map(retitle) : value,
      backupRecord: (collection, record) =>
        collection === 'notes' ? retitle(record) : record
    });
    const phone = await SOURCES[source]();
    const expected = JSON.parse(frozen('contents'));
    expect(
      JSON.parse(JSON.stringify(contentsOf(phone.relaunch())))
    ).toMatchObject({ ...expected, notes: expected.notes.map(retitle) });
    expect(phone.app.log.runBests()).toHaveLength(2);
    expect(phone.app.log.notices()).toEqual([]);
  });
});
