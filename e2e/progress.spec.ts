import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.open('sample');
  await phone.tab('Progress');
});

async function openLift(phone, name) {
  await phone.field('Search lifts').fill(name);
  await phone.tap(new RegExp(`^${name},`));
}

test('the board is searchable, and a period compares lifts and runs with all time', async ({
  phone
}) => {
  await expect(
    phone.button(/^Squat, Heaviest [\d.]+ kg, [\d.]+ kg, est. 1RM$/)
  ).toBeVisible();
  await phone.field('Search lifts').fill('press overhead');
  await expect(
    phone.group('Lift bests').getByRole('button', { name: /1RM/ })
  ).toHaveText([/^Overhead Press/]);

  // Three months on, only a new, easier day is within the period.
  await phone.moveClock(95 * 24 * 60);
  await phone.tab('Today');
  await phone.logWorkout({ 'Overhead Press': [[40, 1]] });
  await phone.tap('Done');
  await phone.logRun('5', '3000');
  await phone.tap('Done');
  await phone.tab('Progress');
  await phone.choose('Last 90 days');
  await expect(
    phone.button(
      /^Overhead Press, Heaviest 40 kg, 40.0 kg, −2\d.\d kg vs all time$/
    )
  ).toBeVisible();
  await expect(
    phone.button(/^5 km, .*30:00, \+[67]:\d\d vs all time$/)
  ).toBeVisible();
  await expect(phone.button(/^10 km, None in this period/)).toBeVisible();

  const chart = phone.role('img', /^Weekly distance over/);
  await expect(
    phone.group('Weekly distance: 5.00 km, This week')
  ).toBeVisible();
  await expect(phone.group('Weekly volume: 40 kg, This week')).toBeVisible();
  await chart.click();
  await expect(phone.group(/^Weekly distance: 0.00 km, Week of/)).toBeVisible();
  await phone.tap('Weekly distance, earlier');
  await expect(phone.group(/^Weekly distance: [1-9]/)).toBeVisible();
});

test('the chart reads out a touched or dragged day, and opens its workout', async ({
  phone
}) => {
  await openLift(phone, 'Bench Press');
  await expect(
    phone.button(/^Best estimated 1RM, .*Epley: [\d.]+ × \(1 \+ \d+ ÷ 30\)$/)
  ).toBeVisible();
  await expect(phone.group(/^Since .*: \+\d/)).toBeVisible();
  const chart = phone.role('img', /^Estimated 1RM/);
  const readout = phone.readout();
  await expect(chart).toHaveAccessibleName(/ 3[23] days/);
  await phone.choose('3M');
  await expect(chart).toHaveAccessibleName(/ 1[5-8] days/);

  const latest = await readout.textContent();
  await chart.click();
  await expect(readout).not.toHaveText(latest);
  const touched = await readout.textContent();
  await phone.drag(chart, -90, 0);
  await expect(readout).not.toHaveText(touched);
  await phone.role('switch', 'Show weekly running').check();
  await expect(phone.text(/km in the selected week/)).toBeVisible();

  const [date, set, estimate] = (await readout.innerText()).split(/ · |\n/);
  await readout.click();
  await expect(phone.role('heading', new RegExp(` ${date}$`))).toBeVisible();
  await expect(phone.group('Bench Press')).toContainText(
    `${set}Est. ${estimate}`
  );
});

test('an exercise has its best set, rep table, records, recent sets and muscles', async ({
  phone
}) => {
  await openLift(phone, 'Leg Press');
  await expect(phone.group('Rep table').getByRole('button')).toHaveCount(12);
  await expect(phone.group('Record history')).toContainText(/\+[\d.]+ kg/);
  await phone.tap(/^More workouts/);
  await expect(phone.group('Recent sets')).toContainText(
    'No estimate above 12 reps'
  );
  await expect(phone.group('Muscles worked')).toContainText('Quads');
  const bestSet = phone.group('Best set').getByRole('button');
  const [set] = (await bestSet.innerText()).split('\n');
  await expect(phone.button(/^1,/, phone.group('Rep table'))).toContainText(
    set.split(' ×')[0]
  );
  await bestSet.click();
  await expect(phone.group('Leg Press')).toContainText(set);
});

test('bodyweight exercises chart reps or added load, and timed ones the hold', async ({
  phone
}) => {
  await openLift(phone, 'Pull-Up');
  await expect(phone.role('img', /^Most reps, \d+ days/)).toBeVisible();
  await phone.choose('Added load');
  await expect(phone.role('img', /^Estimated 1RM of added load/)).toBeVisible();
  await phone.back();
  await openLift(phone, 'Plank');
  await expect(phone.role('img', /^Longest hold/)).toBeVisible();
});

test('a distance lists its ten fastest efforts and each year’s best, which open their run', async ({
  phone
}) => {
  await phone.tap(/^10 km/);
  await expect(phone.role('img', /^10 km times/)).toBeVisible();
  await expect(phone.group('Fastest efforts').getByRole('button')).toHaveCount(
    10
  );
  await expect(phone.group('Fastest efforts')).toContainText(
    'GPS stretch · spans pauses'
  );
  await phone.group('Best of each year').getByRole('button').first().click();
  await expect(phone.role('img', /fastest 10 km highlighted/)).toBeVisible();
});
