import { expect } from '@playwright/test';

/** Drives the app as a user would: by what is on screen, and by its labels. */
export class Phone {
  constructor(readonly page) {}

  /** Without sample data, it skips the first-launch sheet. */
  async open(query = '') {
    await this.page.goto(`/?${query}`);
    if (!query.includes('sample')) await this.closeSheetWith('Skip');
    await expect(this.role('heading', 'Today')).toBeVisible();
  }

  role(role, name, within = this.page) {
    return within.getByRole(role, { name, exact: true });
  }

  /** A comma in the name also stands for the gap between two texts of a row. */
  button(name, within = this.page) {
    const source = name.source ?? `^${name.replace(/[^\w ,]/g, '\\$&')}$`;
    return this.role(
      'button',
      new RegExp(source.replace(/,( |$)/g, ',? ')),
      within
    );
  }

  /** An exercise's card, a section, or a labelled figure. */
  group(name) {
    return this.role('group', name);
  }

  field(name, within = this.page) {
    return this.role('textbox', name, within);
  }

  text(text, within = this.page) {
    return within.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tap(name, within = this.page) {
    await this.button(name, within).first().click();
  }

  /** Two taps that both land before the screen can change. */
  async doubleTap(name) {
    await this.button(name).evaluate(button => [
      button.click(),
      button.click()
    ]);
  }

  async choose(name, within = this.page) {
    await this.role('radio', name, within).click();
  }

  async tab(name) {
    await this.role('tab', name).click();
  }

  async more(name) {
    // A second tap on the tab returns to its first screen.
    await this.tab('More');
    await this.tab('More');
    await this.tap(new RegExp(`^${name},`));
  }

  async back() {
    await this.tap('Back');
  }

  async menu(trigger, item, within = this.page) {
    await this.tap(trigger, within);
    await this.role('menuitem', item).click();
  }

  async answer(name) {
    await this.tap(name, this.page.getByRole('alertdialog'));
  }

  async closeSheetWith(name) {
    const sheet = this.page.getByRole('dialog');
    await expect(sheet).toBeInViewport();
    await this.tap(name, sheet);
    await expect(sheet).toHaveCount(0);
  }

  async addExercise(name) {
    await this.tap('Add exercise');
    await expect(this.field('Search exercises')).toBeInViewport();
    await this.field('Search exercises').fill(name);
    await expect(this.role('heading', 'Matches')).toBeVisible();
    await this.closeSheetWith(new RegExp(`^${name},`));
    return this.group(name).last();
  }

  async enterSet(card, number, weight, reps) {
    await this.field(new RegExp(`^Set ${number} weight`), card).fill(
      String(weight)
    );
    await this.field(`Set ${number} reps`, card).fill(String(reps));
  }

  readout() {
    return this.page.getByTestId('Chart readout').filter({ visible: true });
  }

  tick(card, number) {
    return this.role('checkbox', `Set ${number} done`, card);
  }

  /** From Today to the summary. `sets` maps names to [weight, reps] pairs. */
  async logWorkout(sets) {
    await this.tap(/^Start (empty )?workout$/);
    for (const [name, rows] of Object.entries(sets)) {
      const card = await this.addExercise(name);
      for (const [index, [weight, reps]] of rows.entries()) {
        if ((await this.tick(card, index + 1).count()) === 0)
          await this.tap('Add set', card);
        await this.enterSet(card, index + 1, weight, reps);
        await this.tick(card, index + 1).click();
      }
    }
    await this.tap('Finish');
  }

  /** From Today to the summary. */
  async logRun(distance, duration, type = 'Easy') {
    await this.tap(/^Log run/);
    await this.field(/^Distance/).fill(distance);
    await this.field('Duration').fill(duration);
    await this.choose(type);
    await this.tap('Save');
  }

  async drag(locator, right, down) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.down();
    // A finger rests for a moment before it moves.
    await this.page.waitForTimeout(150);
    await this.page.mouse.move(x + width / 2 + right, y + height / 2 + down, {
      steps: 12
    });
    await this.page.mouse.up();
  }

  async swipeLeft(locator) {
    await this.drag(locator, -160, 0);
  }

  async moveClock(minutes) {
    await this.page.evaluate(
      ms => window.chalkmile.moveClock(ms),
      minutes * 60_000
    );
  }

  async failWrites(failing) {
    await this.page.evaluate(
      value => (window.chalkmile.failWrites = value),
      failing
    );
  }

  /** `files` are paths, or `{ name, mimeType, buffer }` objects. */
  async pickFiles(button, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(files);
  }
}
