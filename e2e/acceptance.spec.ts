import { expect } from '@playwright/test';
import { MINUTE_MS } from '@/core/time';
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
import {
  getPlaybackPosition,
  getWakeLockCount,
  installDeviceProbes,
  listPlayingAudio,
  seekToLastSecond,
} from './support/deviceProbes';
import { test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await installDeviceProbes(page);
  await page.clock.install({ time: START_TIME });
  // A phone has all its code installed. A browser has it once the second bundle has arrived.
  const sheetBundle = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('SheetFrame'),
  );
  await page.goto('/');
  await sheetBundle;
});

test('1. Create a challenge', async ({ page }) => {
  await createChallenge(page, { title: 'No sugar' });
  const card = getButton(page, /, Day \d+ of/);
  await expect(card).toHaveText(/No sugar.*Day 1 of 30.*0d\s*00h\s*00m\s*\d\ds/);
  await expect(card).not.toHaveText(await card.textContent());
});

test('2. Custom duration validation', async ({ page }) => {
  await getButton(page, 'Create').click();
  await getField(page, 'Title').fill('No sugar');
  await getField(page, 'Failure rule').fill('Any dessert.');
  for (const duration of ['0', '366']) {
    await getField(page, 'Duration in days').fill(duration);
    await expect(page.getByRole('alert')).toHaveText('1–365 days');
    await expect(getButton(page, 'Save')).toBeDisabled();
  }
  await getField(page, 'Duration in days').fill('365');
  await expect(getButton(page, 'Save')).toBeEnabled();
});

test('3. Hard reset', async ({ page }) => {
  await createChallenge(page, { title: 'No sugar', startDay: '3 days ago' });
  await getCard(page, 'No sugar').click();
  await reportBreak(page);
  await expectStatistics(page, ['Current streak: 0', 'Longest streak: 3', 'Attempt: #2']);

  await getButton(page, /^Archive/).click();
  await expect(page.getByRole('main')).toContainText(/Attempt #1\s*Broken\s*3 days/);
});

test('4. No undo', async ({ page }) => {
  await createChallenge(page, { title: 'No sugar', startDay: '3 days ago' });
  await getCard(page, 'No sugar').click();
  await reportBreak(page);

  const expectedNames = [
    'Back',
    'Edit',
    /^Notes/,
    /^Archive/,
    'Add note',
    'I broke it',
    'Give up',
    'Delete',
  ];
  await expect(page.getByRole('button')).toHaveCount(expectedNames.length);
  for (const name of expectedNames) await expect(getButton(page, name)).toBeVisible();

  await getButton(page, 'Edit').click();
  await expect(page.getByRole('textbox')).toHaveCount(2);
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('5. Completion', async ({ page }) => {
  await createChallenge(page, {
    title: 'No sugar',
    durationDays: 1,
    startDay: 'Today',
    startTime: '11:00',
  });
  await page.goto('about:blank');
  await page.clock.setSystemTime('2027-01-09T12:00:00-05:00');
  await page.goto('/');

  await getButton(page, /^Past challenges/).click();
  await expect(getButton(page, /^No sugar/)).toContainText('Completed · 1 day');
});

test('6. Concurrent challenges', async ({ page }) => {
  await createChallenge(page, { title: 'No sugar', startDay: '3 days ago' });
  await createChallenge(page, { title: 'Cold showers', startDay: '5 days ago', startTime: '9:30' });
  await getCard(page, 'No sugar').click();
  await reportBreak(page);
  await getButton(page, 'Back').click();

  await expect(getButton(page, /, Day \d+ of/)).toHaveText([
    /No sugar.*Day 1 of 30.*0d\s*00h.*Attempt 2/,
    /Cold showers.*Day 6 of 30.*5d\s*02h\s*3\dm.*Attempt 1/,
  ]);
});

test('7. Offline sounds', async ({ page, context }) => {
  // A phone has the loops in its bundle. A browser has them once the Sounds tab has loaded.
  let loadedLoopCount = 0;
  page.on('requestfinished', (request) => {
    if (request.url().endsWith('.wav')) loadedLoopCount += 1;
  });
  await openTab(page, 'Sounds');
  await expect.poll(() => loadedLoopCount).toBe(4);
  await context.setOffline(true);

  await getRadio(page, 'Forest').click();
  await expect.poll(() => getPlaybackPosition(page)).toBeGreaterThan(0);
  await seekToLastSecond(page);
  await expect.poll(() => getPlaybackPosition(page)).toBeLessThan(20);
  await expect.poll(() => getPlaybackPosition(page)).toBeGreaterThan(1);

  expect(await listPlayingAudio(page)).toMatchObject([{ loop: true, volume: 0.5, error: null }]);
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('8. Sleep timer', async ({ page }) => {
  await openTab(page, 'Sounds');
  await getRadio(page, 'Ocean').click();
  await getRadio(page, '5 minutes').click();
  await expect(getText(page, /^4:\d\d$/)).toBeVisible();

  await page.clock.fastForward(5 * MINUTE_MS - 3000);
  await expect.poll(async () => (await listPlayingAudio(page))[0]?.volume).toBeLessThan(0.4);
  await expect.poll(() => listPlayingAudio(page)).toEqual([]);
  await expect(getText(page, /^\d+:\d\d$/)).toHaveCount(0);
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('9. Keep awake', async ({ page }) => {
  await openTab(page, 'Sounds');
  await page.getByRole('switch', { name: 'Keep screen awake' }).click();
  expect(await getWakeLockCount(page)).toBe(0);

  await getButton(page, 'Play').click();
  await expect.poll(() => getPlaybackPosition(page)).toBeGreaterThan(0);
  await page.clock.fastForward(30 * MINUTE_MS);
  expect(await getWakeLockCount(page)).toBe(1);

  await getButton(page, 'Pause').click();
  await expect.poll(() => getWakeLockCount(page)).toBe(0);
});

test('10. Journal', async ({ page }) => {
  await createChallenge(page, { title: 'No sugar' });
  await openTab(page, 'Journal');
  await getButton(page, 'New entry').click();
  await getField(page, 'Entry').fill('The first evening was easy.');
  await getRadio(page, 'No sugar').click();
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL('/journal');

  await page.reload();
  await getRadio(page, 'No sugar').click();
  await getText(page, 'The first evening was easy.').click();
  await getButton(page, 'Delete').click();
  await answerSheet(page, 'Delete');
  await expect(getText(page, 'Your thoughts stay on this device.')).toBeVisible();
  await expect(getText(page, 'The first evening was easy.')).toHaveCount(0);
});

test('11. Sky offline', async ({ page, context, externalRequests }) => {
  await context.setOffline(true);
  await openTab(page, 'Sky');
  await expect(getText(page, 'New moon')).toBeVisible();
  await expect(getText(page, 'Needs internet')).toHaveCount(2);
  expect(externalRequests).toEqual([]);
});

test('12. Erase', async ({ page }) => {
  await createChallenge(page, { title: 'No sugar' });
  await openTab(page, 'Sky');
  await expect(getText(page, '4.33')).toBeVisible();
  await openTab(page, 'Challenges');
  await getButton(page, 'Settings').click();
  await getRadio(page, 'Dark').click();

  await getButton(page, 'Erase all data').click();
  await getField(page, 'Type ERASE to confirm').fill('erase');
  await answerSheet(page, 'Erase');
  await expect(getText(page, 'No commitments yet')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
