import { copyInstances } from '../../dev/stand-ins/memory-stores';
import { contentsOf, derivedOf } from './log-contents';
import { openPhone } from './phone';

const stateOf = ({ app }) => ({
  ...contentsOf(app),
  derived: derivedOf(app),
  notices: app.log.notices()
});

const routeKeysOf = ({ stores }) =>
  [...stores.instances.values()].flatMap(values =>
    [...values.keys()].filter(key => key.startsWith('route:'))
  );

function isEqual(actual, expected) {
  try {
    expect(actual).toEqual(expected);
    return true;
  } catch {
    return false;
  }
}

/**
 * Runs an action on a copy of a phone's storage once for each write it makes,
 * failing that write alone, and then failing it and all after it, as when the
 * app is killed. Each time the reopened log must be wholly as before or wholly
 * as after, and a retry must lead to after, in the same launch and the next.
 *
 * `act(phone)` does the action. `prepare(phone)` sets up whatever it needs in
 * memory, in which case only the same launch can retry. `retry` is for an
 * action whose retry is not simply doing it again. Ids repeat on each try.
 */
export async function expectAllOrNothing(base, { prepare, act, retry = act }) {
  let lastId = 0;
  const newId = () => `id-${++lastId}`;
  const reopen = ({ stores }) =>
    openPhone({
      instances: copyInstances(stores.instances),
      time: base.time,
      newId
    });
  const run = async (action, phone, fails) => {
    lastId = 0;
    phone.stores.reset(fails);
    await action(phone);
    const writes = phone.stores.writes.length;
    phone.stores.reset();
    return writes;
  };
  const start = async () => {
    const phone = reopen(base);
    lastId = 1e6;
    await prepare?.(phone);
    return phone;
  };

  const clean = await start();
  const before = stateOf(reopen(clean));
  const writeCount = await run(act, clean);
  const after = stateOf(reopen(clean));
  expect(after).not.toEqual(before);
  expect(stateOf(clean)).toEqual(after);

  const rebuilt = reopen(clean);
  for (const [name, values] of rebuilt.stores.instances) {
    if (name.endsWith('-records')) values.set('stale', 'true');
  }
  expect(stateOf(reopen(rebuilt))).toEqual(after);

  for (let failing = 1; failing <= writeCount; failing++) {
    for (const fails of [n => n === failing, n => n >= failing]) {
      const phone = await start();
      await run(act, phone, fails);
      const reopened = reopen(phone);
      const found = stateOf(reopened);
      expect(routeKeysOf(reopened)).toHaveLength(
        found.routes.filter(Boolean).length
      );
      if (isEqual(found, after)) {
        expect(stateOf(phone)).toEqual(after);
        continue;
      }
      expect(found).toEqual(before);
      expect(phone.toasts().map(({ message }) => message)).toContain(
        "Couldn't save — try again"
      );
      await run(retry, phone);
      expect(stateOf(reopen(phone))).toEqual(after);
      if (prepare) continue;
      await run(act, reopened);
      expect(stateOf(reopen(reopened))).toEqual(after);
    }
  }
}
