import axe from 'axe-core';
import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

async function seriousFindings(page) {
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] })
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Text that runs off the screen or out of its box, unless it ends in an ellipsis by design. */
function clippedText(page) {
  return page.evaluate(() => {
    const scrollsSideways = element =>
      element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));
    return [
      ...document.querySelectorAll(
        '[dir=auto]:not(input, textarea), input[inputmode=decimal], input[inputmode=numeric]'
      )
    ]
      .filter(element => element.checkVisibility() && !scrollsSideways(element))
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        const shortened = element.dataset.testid === 'Preview';
        const text = new Range();
        text.selectNodeContents(element);
        const overflows =
          (text.getBoundingClientRect().width > right - left + 0.1 &&
            getComputedStyle(element).whiteSpace === 'nowrap') ||
          element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 6;
        return (
          left < -1 ||
          right > window.innerWidth + 1 ||
          (overflows && !shortened)
        );
      })
      .map(element => element.textContent || element.value);
  });
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 568 } });
    test.beforeEach(({ page }) => page.addInitScript(axe.source));

    const check = async (page, name) => {
      expect.soft(await seriousFindings(page), `axe on ${name}`).toEqual([]);
      expect.soft(await clippedText(page), `clipped on ${name}`).toEqual([]);
    };

    test('every full screen passes axe, and nothing clips at 320 px', async ({
      phone,
      page
    }) => {
      test.slow();
      await phone.open('sample');
      await tour(phone, name => check(page, name));
    });

    test('so does every empty one', async ({ phone, page }) => {
      await page.goto('/?permission=denied');
      await phone.button('Close').click({ trial: true });
      await check(page, 'Welcome');
      await phone.closeSheetWith('Skip');
      for (const button of ['Record run', 'Start workout']) {
        await phone.tap(button);
        await check(page, button);
        await phone.back();
      }
      for (const name of [
        'Today',
        'History',
        'Progress',
        'Body',
        'Templates',
        'Notebook'
      ]) {
        await phone[
          name === 'Templates' || name === 'Notebook' ? 'more' : 'tab'
        ](name);
        await check(page, name);
      }
    });
  });
}
