import { expect } from '@playwright/test';
import { buildStoredValues } from '../../test/builders';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getRadio(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens below the top one stay in the page, so text is matched only where it is visible. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getCard(page, title) {
  return getButton(page, new RegExp(`^${title}, Day`));
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function expectStatistics(page, expectedLabels) {
  for (const name of expectedLabels) {
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  }
}

/** Presses a button in the open sheet and waits until the sheet has closed. */
export async function answerSheet(page, buttonName) {
  await getButton(page.getByRole('dialog'), buttonName).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Starts on home and ends on home. */
export async function createChallenge(page, { title, durationDays, startDay, startTime }) {
  await getButton(page, 'New challenge').click();
  await getField(page, 'Title').fill(title);
  await getField(page, 'Failure rule').fill('Any dessert.');
  await getRadio(page, '30 days').click();
  if (durationDays) await getField(page, 'Duration in days').fill(String(durationDays));
  if (startDay) {
    await getRadio(page, 'Earlier').click();
    await getRadio(page, startDay).click();
  }
  if (startTime) await getField(page, 'Start time').fill(startTime);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'New challenge')).toBeVisible();
}

/** Starts on a detail and ends on it. */
export async function reportBreak(page, reason = '') {
  await getButton(page, 'I broke it').click();
  await getField(page, 'Reason (optional)').fill(reason);
  await answerSheet(page, 'Reset streak');
}

/** Opens the app at `path` with `records` already stored. */
export async function openWithRecords(page, records, path = '/') {
  // A blank page on the app's origin gives access to its storage before the app runs.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate((values) => {
    for (const [key, value] of Object.entries(values))
      localStorage.setItem(`stillvow:${key}`, value);
  }, buildStoredValues(records));
  await page.goto(path);
}
