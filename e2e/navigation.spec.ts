import { expect } from '@playwright/test';
import { answerSheet, getButton, getField, getText } from './support/actions';
import { test } from './support/fixtures';

for (const path of [
  '/challenge/missing',
  '/challenge/missing/archive',
  '/entry/missing',
  '/unknown',
  '/_sitemap',
]) {
  test(`${path} shows a not-found screen whose Back leads home`, async ({ page }) => {
    await page.goto(path);
    await expect(getText(page, /not found$/)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getText(page, 'No commitments yet')).toBeVisible();
  });
}

test("the browser's Back asks before closing a changed form", async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Create').click();
  await getField(page, 'Title').fill('Half a title');
  await page.evaluate(() => history.back());
  await answerSheet(page, 'Keep editing');
  await expect(getField(page, 'Title')).toHaveValue('Half a title');
});

test('a crash shows a recovery screen that leads back into the app', async ({
  page,
  consoleProblems,
}) => {
  await page.goto('/');
  await getButton(page, 'Settings').click();
  await page.evaluate(() => reportError(new Error('Injected failure')));
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'No commitments yet')).toBeVisible();
  expect(consoleProblems.splice(0)).toEqual(['Injected failure']);
});

test('a double tap on + does not press the Close button that replaces it', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'New challenge').dblclick();
  await getField(page, 'Title').click();
  await expect(page).toHaveURL('/challenge/new');
});
