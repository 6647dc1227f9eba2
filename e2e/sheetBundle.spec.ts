import { expect } from '@playwright/test';
import { buildChallenge } from '../test/builders';
import { getButton, getField, openWithRecords } from './support/actions';
import { test } from './support/fixtures';

const SHEET_BUNDLE = '**/SheetFrame-*.js';

test.describe('a sheet whose bundle fails to load', () => {
  test.beforeEach(async ({ page }) => {
    await page.route(SHEET_BUNDLE, (route) => route.abort());
    await page.goto('/');
    await getButton(page, 'New challenge').click();
    await getField(page, 'Title').fill('No lottery');
    await getButton(page, 'Close').click();
    await expect(page.getByRole('alert')).toContainText('That could not open.');
  });

  test.afterEach(({ consoleProblems }) => {
    // Chromium logs each aborted request. Any other message still fails the test.
    const messages = new Set(consoleProblems.splice(0));
    expect([...messages]).toEqual(['Failed to load resource: net::ERR_FAILED']);
  });

  test('leaves the typed text', async ({ page }) => {
    await expect(getField(page, 'Title')).toHaveValue('No lottery');
  });

  test('opens on a later try', async ({ page }) => {
    await page.unroute(SHEET_BUNDLE);
    await getButton(page, 'Close').click();
    await expect(getButton(page.getByRole('dialog'), 'Keep editing')).toBeVisible();
  });
});

test.describe('a sheet whose bundle is still loading', () => {
  let releaseBundle;

  test.beforeEach(async ({ page }) => {
    const release = new Promise((resolve) => {
      releaseBundle = resolve;
    });
    await page.route(SHEET_BUNDLE, (route) => release.then(() => route.continue()));
    const challenge = buildChallenge({ startedAt: Date.now() });
    await openWithRecords(page, { challenges: [challenge] }, `/challenge/${challenge.id}`);
    await getButton(page, 'Delete').click();
  });

  test('is replaced by a later one', async ({ page }) => {
    await getButton(page, 'I broke it').click();
    releaseBundle();
    await expect(getButton(page.getByRole('dialog'), 'Reset streak')).toBeVisible();
  });

  test('is cancelled by Escape', async ({ page }) => {
    await page.keyboard.press('Escape');
    const response = page.waitForResponse(SHEET_BUNDLE);
    releaseBundle();
    await response;
    // Long enough for a sheet that was not cancelled to open.
    await page.waitForTimeout(1000);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});
