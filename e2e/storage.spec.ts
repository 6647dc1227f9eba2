import { expect } from '@playwright/test';
import { HOUR_MS } from '@/core/time';
import { buildChallenge, buildEntry } from '../test/builders';
import {
  answerSheet,
  getButton,
  getCard,
  getField,
  getText,
  openWithRecords,
} from './support/actions';
import { test } from './support/fixtures';

test.describe('a full store', () => {
  test.beforeEach(async ({ page }) => {
    const challenge = buildChallenge({ startedAt: Date.now() });
    await openWithRecords(page, {
      challenges: [challenge],
      entries: [buildEntry({ challengeId: challenge.id })],
    });
    await getCard(page, 'No sugar').click();
    await page.evaluate(() => {
      let filler = '';
      for (let chunkLength = 2 ** 23; chunkLength >= 1; chunkLength /= 2) {
        try {
          localStorage.setItem('filler', filler + 'x'.repeat(chunkLength));
          filler += 'x'.repeat(chunkLength);
        } catch {
          // This chunk exceeds the quota, so the next is half as long.
        }
      }
    });
  });

  test('shows an error and keeps the text', async ({ page }) => {
    await getButton(page, 'Add note').click();
    await getField(page, 'Entry').fill('Worth keeping');
    await getButton(page, 'Save').click();
    await expect(getText(page, /Could not save/)).toBeVisible();
    await expect(getField(page, 'Entry')).toHaveValue('Worth keeping');
  });

  test('still lets the user delete', async ({ page }) => {
    await getButton(page, 'Delete').click();
    await answerSheet(page, 'Delete');
    expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['filler']);
  });
});

test('a change of time zone leaves the count alone', async ({ page, browser }) => {
  await openWithRecords(page, {
    challenges: [buildChallenge({ startedAt: Date.now() - 71 * HOUR_MS })],
  });
  const expectedCount = /Day 3 of 30.*2d\s*23h/;
  await expect(getCard(page, 'No sugar')).toHaveText(expectedCount);

  const storageState = await page.context().storageState();
  const aucklandPage = await browser.newPage({ storageState, timezoneId: 'Pacific/Auckland' });
  await aucklandPage.goto(page.url());
  await expect(getCard(aucklandPage, 'No sugar')).toHaveText(expectedCount);
  await aucklandPage.close();
});

test.describe('a rule changed in a second tab', () => {
  test.beforeEach(async ({ page, context }) => {
    const challenge = buildChallenge({ startedAt: Date.now() });
    await openWithRecords(page, { challenges: [challenge] });
    await getCard(page, 'No sugar').click();

    const secondPage = await context.newPage();
    await secondPage.goto(`/challenge/${challenge.id}/edit`);
    await getField(secondPage, 'Failure rule').fill('Cake only.');
    await getButton(secondPage, 'Save').click();
    await expect(getCard(secondPage, 'No sugar')).toBeVisible();
    await secondPage.close();
  });

  test('appears when the first tab returns to the front', async ({ page }) => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(getText(page, 'Cake only.')).toBeVisible();
  });

  test('survives a title edit in the first tab', async ({ page }) => {
    await getButton(page, 'Edit').click();
    await getField(page, 'Title').fill('No cake');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'No cake' })).toBeVisible();
    await expect(getText(page, 'Cake only.')).toBeVisible();
  });
});
