import { planFromWorkout } from '@/domain/lifting/draft';
import { restoreBackup } from '@/state/backup.actions';
import { finishWorkout, liveEditor, startWorkout } from '@/state/draft.actions';
import { historyPage } from '@/state/history.queries';
import { startRun } from '@/state/recorder.actions';
import { muscleRecovery } from '@/state/recovery.queries';
import { rankedEfforts } from '@/state/running.queries';
import { SAMPLE_SIZES, sampleLog } from '../../dev/sample/sample-log';
import { copyInstances } from '../../dev/stand-ins/memory-stores';
import { bytesOf } from '../support/fake-stores';
import { cardOf } from '../support/lifting';
import { derivedOf } from '../support/log-contents';
import { NOW, openPhone } from '../support/phone';
import { fixAt } from '../support/records';

const decade = openPhone();
beforeAll(
  () =>
    restoreBackup(
      decade.app,
      sampleLog(SAMPLE_SIZES.decade, decade.services.clock)
    ),
  300_000
);

const launched = () =>
  openPhone({ instances: copyInstances(decade.stores.instances) });
const routeReads = ({ stores }) =>
  stores.reads.filter(({ instance }) => instance.includes('routes'));

function withWorkoutOpen() {
  const phone = launched();
  startWorkout(
    phone.app,
    planFromWorkout(
      historyPage(phone.app.log, 'lifts', 1).months[0].activities[0]
    )
  );
  phone.stores.reset();
  return phone;
}

test('launch reads at most 256 KB, and no route', () => {
  const phone = withWorkoutOpen();
  const { log } = phone.relaunch();
  const shown = [
    log.notices(),
    log.templates(),
    muscleRecovery(log, NOW),
    historyPage(log, 'all', 3),
    log.liftStandings()
  ];
  expect(shown.at(-1)).toHaveLength(60);
  expect(bytesOf(phone.stores.reads)).toBeLessThanOrEqual(256_000);
  expect(routeReads(phone)).toEqual([]);
  expect(log.workouts.all()).toHaveLength(2000);
});

test('a tick writes only the draft', () => {
  const phone = withWorkoutOpen();
  cardOf(phone.app, liveEditor(phone.app)).tick(1);
  expect(phone.stores.writes.map(({ key }) => key)).toEqual([
    `draft:${phone.draft().id}`
  ]);
});

test('a finish writes at most 256 KB', () => {
  const phone = withWorkoutOpen();
  for (let index = 0; index < 5; index++)
    cardOf(phone.app, liveEditor(phone.app), index).tick(1);
  phone.stores.reset();
  expect(finishWorkout(phone.app)).not.toBeNull();
  expect(bytesOf(phone.stores.writes)).toBeLessThanOrEqual(256_000);
});

test('a fix writes at most 2 KB, however long the run and however wild the fixes', () => {
  const phone = launched();
  startRun(phone.app);
  const written = Array.from({ length: 15_000 }, (_, second) => {
    phone.stores.reset();
    const wild = second > 14_800 && second % 2 === 0;
    phone.services.location.deliver([
      fixAt(NOW + second * 1000, wild ? -2e7 : second * 3, wild ? -9e6 : 0)
    ]);
    return bytesOf(phone.stores.writes);
  });
  expect(Math.min(...written)).toBeGreaterThan(0);
  expect(Math.max(...written)).toBeLessThanOrEqual(2000);
});

test('bests never read a route: not to be shown, edited or rebuilt', () => {
  const phone = launched();
  const expected = derivedOf(phone.app);
  const run = phone.app.log.runs.find(expected.runs[4]);
  expect(rankedEfforts(phone.app.log, run)).toHaveLength(5);
  for (const leftOutOfBests of [true, false])
    phone.app.log.change({ save: { runs: [{ ...run, leftOutOfBests }] } });
  phone.stores.instances.get('g2-records').set('stale', 'true');
  expect(derivedOf(phone.relaunch())).toEqual(expected);
  expect(routeReads(phone)).toEqual([]);
}, 60_000);
