import { expect } from '@playwright/test';
import {
  createChallenge,
  expectStatistics,
  getButton,
  getCard,
  getRadio,
  getText,
  openTab,
  reportBreak,
} from '../support/actions';
import { test } from '../support/fixtures';
import { visitEveryScreen } from '../support/visitEveryScreen';

async function clickPanelControl(page, control) {
  await getButton(page, /^Dev panel/).click();
  await control.click();
  await getButton(page, /^Dev panel/).click();
}

function setPageVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(getText(page, 'No commitments yet')).toBeVisible();
});

test('a challenge can be created and broken, and survives a reload', async ({ page }) => {
  await createChallenge(page, { title: 'No sugar' });
  await clickPanelControl(page, getButton(page, '+7 days'));
  await getCard(page, 'No sugar').click();
  await reportBreak(page, 'Cake');
  await page.reload();
  await expectStatistics(page, ['Longest streak: 7', 'Attempt: #2']);
});

test('data is stored under its own namespace', async ({ page }) => {
  await createChallenge(page, { title: 'No sugar' });
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([
    expect.stringMatching(/^stillvow-dev:challenge:/),
  ]);
});

test('visiting every screen logs no problem and makes no outside request', async ({
  page,
  consoleProblems,
  externalRequests,
}) => {
  await clickPanelControl(page, getButton(page, 'Load sample data'));
  await visitEveryScreen(page);
  expect(consoleProblems).toEqual([]);
  expect(externalRequests).toEqual([]);
});

for (const [mode, expectedMessage] of [
  ['Fails', 'Could not update space weather.'],
  ['Offline', 'You are offline.'],
]) {
  test(`the canned space weather can be set to ${mode}`, async ({ page }) => {
    await clickPanelControl(page, getRadio(page, mode));
    await openTab(page, 'Sky');
    await expect(page.getByRole('alert')).toHaveText(expectedMessage);
  });
}

test('the stand-in lock prompt can be cancelled', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Lock on open' }).click();
  await clickPanelControl(page, getRadio(page, 'Is cancelled'));
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await expect(getText(page, 'Settings')).toHaveCount(0);
});
