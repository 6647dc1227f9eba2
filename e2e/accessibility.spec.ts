import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { buildSampleRecords } from '../dev/sampleData';
import { openWithRecords } from './support/actions';
import { test } from './support/fixtures';
import { visitEveryScreen } from './support/visitEveryScreen';

async function expectNoViolations(page, screenName) {
  // Legacy mode skips the extra page that axe opens for cross-origin frames; the app has none.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  expect.soft(summaries, screenName).toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme, axe finds no violation`, () => {
    test.use({ colorScheme });

    test('on any screen or sheet', async ({ page }) => {
      await openWithRecords(page, buildSampleRecords(Date.now()));
      await visitEveryScreen(page, (screenName) => expectNoViolations(page, screenName));
    });

    test('on any empty state', async ({ page }) => {
      for (const path of ['/', '/journal', '/past', '/entry/new', '/unknown']) {
        await page.goto(path);
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        await expectNoViolations(page, path);
      }
    });

    test('on the banners for unreadable records', async ({ page }) => {
      await page.addInitScript(() => {
        localStorage.setItem('stillvow:settings', '{');
        localStorage.setItem('stillvow:challenge:truncated', '{');
      });
      await page.goto('/');
      await expect(page.getByRole('alert')).toHaveCount(2);
      await expectNoViolations(page, 'home');
    });

    test('on the recovery screen', async ({ page }) => {
      await page.goto('/');
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await page.evaluate(() =>
        dispatchEvent(new ErrorEvent('error', { error: new Error('Injected failure') })),
      );
      await expect(page.getByText('Something went wrong')).toBeVisible();
      await expectNoViolations(page, 'recovery');
    });
  });
}
