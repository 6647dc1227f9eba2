import { expect } from '@playwright/test';
import { addBreak, buildChallenge, buildEntry } from '../test/builders';
import { getRadio, getText, openTab, openWithRecords } from './support/actions';
import { test } from './support/fixtures';

const ROW_COUNT = 40;

// Taller than the rows that a list renders first.
test.use({ viewport: { width: 390, height: 1400 } });

function buildRecords() {
  const startedAt = Date.now() - ROW_COUNT;
  let challenge = buildChallenge({ startedAt });
  while (challenge.attempts.length < ROW_COUNT) challenge = addBreak(challenge, 1);
  const entries = Array.from({ length: ROW_COUNT }, (_, index) =>
    buildEntry({
      challengeId: challenge.id,
      createdAt: startedAt + index,
      body: `Note ${index + 1}`,
    }),
  );
  return { challenges: [challenge], entries };
}

async function scrollToText(page, text) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getText(page, text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('the archive fills the screen without a scroll', async ({ page }) => {
  const records = buildRecords();
  await openWithRecords(page, records, `/challenge/${records.challenges[0].id}/archive`);
  await expect(getText(page, 'Attempt #31')).toBeInViewport();
});

test.describe('the journal', () => {
  test.beforeEach(async ({ page }) => {
    await openWithRecords(page, buildRecords());
    // Waits until the tab has been rendered ahead, as it is when a person opens it.
    await page.locator('[aria-label="Filter"]').waitFor({ state: 'attached' });
    await openTab(page, 'Journal');
  });

  test('fills the screen without a scroll', async ({ page }) => {
    await expect(getText(page, 'Note 31')).toBeInViewport();
  });

  test('fills the screen again after a change of filter', async ({ page }) => {
    await getRadio(page, 'General').click();
    await getText(page, 'No entries to show').waitFor();
    await getRadio(page, 'No sugar').click();
    await expect(getText(page, 'Note 31')).toBeInViewport();
  });

  test('scrolls to its oldest entry after a change of filter', async ({ page }) => {
    await getRadio(page, 'No sugar').click();
    await scrollToText(page, 'Note 1');
    await expect(getText(page, 'Note 2')).toBeInViewport();
  });

  test('keeps its scroll position behind another tab', async ({ page }) => {
    await scrollToText(page, 'Note 1');
    await openTab(page, 'Challenges');
    await openTab(page, 'Journal');
    await expect(getText(page, 'Note 1')).toBeInViewport();
  });
});
