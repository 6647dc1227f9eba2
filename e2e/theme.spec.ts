import { expect } from '@playwright/test';
import { getButton, getRadio } from './support/actions';
import { test } from './support/fixtures';

const DARK_TEXT_COLOR = 'rgb(228, 238, 238)';

test('System follows the device', async ({ page }) => {
  await page.goto('/');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('a new theme reaches the screen behind Settings', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Settings').click();
  await getRadio(page, 'Dark').click();
  await expect(page.getByText('No commitments yet')).toHaveCSS('color', DARK_TEXT_COLOR);
});

test.describe('Dark on a light device', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/settings');
    await getRadio(page, 'Dark').click();
    await expect(getRadio(page, 'Dark')).toBeChecked();
  });

  test('applies before the bundle has loaded', async ({ page }) => {
    await page.route('**/*.js', (route) =>
      route.fulfill({ contentType: 'text/javascript', body: '' }),
    );
    await page.reload();
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  });

  test('applies to the first render', async ({ page }) => {
    await page.addInitScript(() => {
      new MutationObserver(() => {
        const heading = document.querySelector('h1');
        if (heading) window.firstHeadingColor ??= getComputedStyle(heading).color;
      }).observe(document, { childList: true, subtree: true });
    });
    await page.reload();
    await expect.poll(() => page.evaluate(() => window.firstHeadingColor)).toBe(DARK_TEXT_COLOR);
  });
});
