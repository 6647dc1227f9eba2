import { expect } from '@playwright/test';
import { buildChallenge } from '../test/builders';
import {
  answerSheet,
  expectStatistics,
  getButton,
  getCard,
  getField,
  openWithRecords,
  reportBreak,
} from './support/actions';
import { test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openWithRecords(page, { challenges: [buildChallenge({ startedAt: Date.now() })] });
  await getCard(page, 'No sugar').click();
});

test('the second tap of a double tap cannot confirm', async ({ page }) => {
  // Opens the sheet once to learn where the confirm button comes to rest.
  await getButton(page, 'I broke it').click();
  await getButton(page, 'Reset streak').hover();
  const confirmBox = await getButton(page, 'Reset streak').boundingBox();
  await answerSheet(page, 'Cancel');

  await page.clock.pauseAt(Date.now() + 60_000);
  await getButton(page, 'I broke it').click();
  for (let elapsedMs = 0; elapsedMs < 450; elapsedMs += 50) {
    await page.clock.runFor(50);
    // The sheet measures itself in real frames, and a screenshot forces one.
    await page.screenshot();
  }
  expect(await getButton(page, 'Reset streak').boundingBox()).toEqual(confirmBox);
  await page.mouse.click(confirmBox.x + 50, confirmBox.y + 20);

  await page.clock.resume();
  await answerSheet(page, 'Cancel');
  await expectStatistics(page, ['Attempt: #1']);
});

test('a double click on the confirm button resets once', async ({ page }) => {
  await getButton(page, 'I broke it').click();
  await getButton(page, 'Reset streak').dblclick();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectStatistics(page, ['Attempt: #2']);
});

test('a stale second tab cannot reset the same attempt again', async ({ page, context }) => {
  await getButton(page, 'I broke it').click();
  const secondPage = await context.newPage();
  await secondPage.goto(page.url());
  await reportBreak(secondPage);

  await getButton(page, 'Reset streak').click();
  await expect(page.getByRole('alert')).toContainText('already reset');
  await answerSheet(page, 'Cancel');
  await expectStatistics(page, ['Attempt: #2']);
});

test('a sheet holds keyboard focus', async ({ page }) => {
  await getButton(page, 'I broke it').press('Enter');
  await expect(page.getByRole('dialog', { name: 'Reset “No sugar”?' })).toBeFocused();

  const reasonField = getField(page, 'Reason (optional)');
  for (const control of [
    reasonField,
    getButton(page, 'Reset streak'),
    getButton(page, 'Cancel'),
    reasonField,
  ]) {
    await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
  }
  await page.keyboard.press('Shift+Tab');
  await expect(getButton(page, 'Cancel')).toBeFocused();
});

test('Escape closes a sheet and returns focus to its opener', async ({ page }) => {
  await getButton(page, 'I broke it').press('Enter');
  await getField(page, 'Reason (optional)').press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, 'I broke it')).toBeFocused();
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await getButton(page, 'Give up').click();
  await getButton(page, 'Cancel').hover();
  await page.mouse.click(195, 100);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('leaving the screen closes its sheet', async ({ page }) => {
  await getButton(page, 'Give up').click();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getCard(page, 'No sugar')).toBeVisible();
});
