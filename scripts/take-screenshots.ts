import { expect, test } from '../e2e/support/fixtures';

test('the README’s screenshots', async ({ phone, page }) => {
  async function take(name, colorScheme, subject) {
    await page.emulateMedia({ colorScheme });
    await expect(subject).toBeVisible();
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await phone.open('sample');
  await take('today', 'dark', phone.role('img', /^Body map/));

  await phone.tab('Progress');
  await take('progress', 'light', phone.group('Lift bests'));
  await phone.field('Search lifts').fill('bench');
  await phone.tap(/^Bench Press/);
  await take('exercise', 'dark', phone.readout());
  await phone.back();
  await phone.tap(/^5 km/);
  await phone.tap(/^Fastest time/);
  await take('run', 'dark', phone.role('img', /highlighted/));

  await phone.tab('Today');
  await phone.tap('Start from template');
  await phone.closeSheetWith(/^Upper A/);
  const card = phone.group('Bench Press');
  await phone.enterSet(card, 2, 92.5, 5);
  for (const set of [1, 2]) {
    await phone.moveClock(3.2);
    await phone.tick(card, set).click();
  }
  await phone.moveClock(1.4);
  await take('workout', 'light', phone.text('Best'));
});
