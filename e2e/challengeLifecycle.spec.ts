import { expect } from '@playwright/test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import { START_TIME } from '../test/builders';
import {
  answerSheet,
  createChallenge,
  expectStatistics,
  getButton,
  getCard,
  getField,
  getRadio,
  getText,
  openTab,
  reportBreak,
} from './support/actions';
import { test } from './support/fixtures';

// Playwright's fake timers stop firing once fastForward has covered more than 2^31 ms in total.
async function moveClock(page, durationMs) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + durationMs - MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);
}

async function addNote(page, body) {
  await getButton(page, 'Add note').click();
  await getField(page, 'Entry').fill(body);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add note')).toBeVisible();
}

test('a challenge from its first break to its deletion', async ({ page }) => {
  await page.clock.install({ time: START_TIME });
  await page.goto('/');
  await createChallenge(page, { title: 'No sugar', durationDays: 21 });
  await getCard(page, 'No sugar').click();

  await test.step('attempt 1 has a note and breaks after 3 days 12 hours', async () => {
    await moveClock(page, 3.5 * DAY_MS);
    await addNote(page, 'Hard evening');
    await reportBreak(page, 'Late at work');
    await expectStatistics(page, ['Current streak: 0', 'Longest streak: 3', 'Attempt: #2']);
  });

  await test.step('attempt 2 breaks after 4 hours for the same reason', async () => {
    await moveClock(page, 4 * HOUR_MS + 10 * MINUTE_MS);
    await getButton(page, 'I broke it').click();
    await expect(page.getByRole('dialog')).toContainText('Your streak of 4 hours');
    await getButton(page, 'Late at work').click();
    await answerSheet(page, 'Reset streak');
  });

  await test.step('attempt 3 changes the rule on day 2 and breaks after 9 days', async () => {
    await moveClock(page, DAY_MS);
    await getButton(page, 'Edit').click();
    await getField(page, 'Failure rule').fill('Any dessert or soda.');
    await getButton(page, 'Save').click();
    await expect(getText(page, '2 more days to reach 3')).toBeVisible();
    await moveClock(page, 8 * DAY_MS);
    await reportBreak(page, 'Birthday cake');
  });

  await test.step('attempt 4 has a note on day 8', async () => {
    await moveClock(page, 7 * DAY_MS);
    await addNote(page, 'One week in');
    await expectStatistics(page, ['Current streak: 7', 'Longest streak: 9', 'Attempt: #4']);
    await expect(getText(page, '3 more days to beat your best')).toBeVisible();
    await expect(page.getByRole('img')).toHaveAccessibleName(
      '7 of 21 days kept. Now on day 8. Best earlier attempt: 9 days. Notes on 1 day.',
    );
  });

  await test.step('the open detail turns into the finished view', async () => {
    await moveClock(page, 16 * DAY_MS);
    await expect(getText(page, '21 days with no break reported')).toBeVisible();
    await expect(getText(page, /^Ended Thu,? 11 Feb, 04:1\d$/)).toBeVisible();
    await expectStatistics(page, ['Final streak: 21', 'Longest streak: 21', 'Attempt: #4']);
  });

  await test.step('the archive has every attempt', async () => {
    await getButton(page, /^Archive/).click();
    await expectStatistics(page, ['Days kept: 33', 'Longest streak: 21', 'Average: 8d 10h']);
    const expectedAttempts = [
      /Attempt #4Completed21 days21 Jan, 04:1\d – 11 Feb, 04:1\d21d 0h1 note/,
      /Attempt #3Broken9 days12 Jan, 04:1\d – 21 Jan, 04:1\d9d 0hBirthday cake/,
      /Birthday cakeRule changed on day 2\. Before: “Any dessert\.”/,
      /Attempt #2Broken0 days12 Jan, 00:0\d – 12 Jan, 04:1\d4h 10mLate at work/,
      /Attempt #1Broken3 days8 Jan, 12:0\d – 12 Jan, 00:0\d3d 12hLate at work1 note/,
    ];
    for (const pattern of expectedAttempts)
      await expect(page.getByRole('main')).toContainText(pattern);
    await getButton(page, 'Back').click();
  });

  await test.step('the notes name their attempt and day', async () => {
    await getButton(page, /^Notes/).click();
    await expect(getButton(page, /^No sugar ·/)).toHaveText([
      /Attempt 4 · Day 828 Jan.*One week in/,
      /Attempt 1 · Day 412 Jan.*Hard evening/,
    ]);
  });

  await test.step('Start again leaves no gap', async () => {
    await page.goto('/');
    await getButton(page, /^Completed: No sugar/).click();
    await getButton(page, 'Start again').click();
    await expect(getField(page, 'Failure rule')).toHaveValue('Any dessert or soda.');
    await getRadio(page, 'When the last one ended').click();
    await getButton(page, 'Save').click();
    await expect(getCard(page, 'No sugar')).toHaveText(/Day 3 of 21.*2d\s*00h.*Attempt 1/);
  });

  await test.step('deleting the old challenge takes its notes and leaves the new one', async () => {
    await getButton(page, /^Completed: No sugar/).click();
    await getButton(page, 'Delete').click();
    await expect(page.getByRole('dialog')).toContainText('Its 4 attempts and 2 notes');
    await answerSheet(page, 'Delete');
    await expect(getCard(page, 'No sugar')).toBeVisible();
    await expect(getButton(page, /^Past challenges/)).toHaveCount(0);
    await openTab(page, 'Journal');
    await expect(getText(page, 'No entries yet')).toBeVisible();
  });
});
