import { expect } from '@playwright/test';
import { MINUTE_MS } from '@/core/time';
import { buildSampleRecords } from '../dev/sampleData';
import { openWithRecords } from './support/actions';
import { NOAA_ORIGIN, test } from './support/fixtures';
import { visitEveryScreen } from './support/visitEveryScreen';

test('visiting every screen makes only two anonymous requests, both to NOAA', async ({
  page,
  context,
  externalRequests,
}) => {
  await context.addCookies([
    { name: 'visitor', value: '1', url: NOAA_ORIGIN, sameSite: 'None', secure: true },
  ]);
  await openWithRecords(page, buildSampleRecords(Date.now()));
  await visitEveryScreen(page);

  expect(externalRequests.map((request) => request.url()).sort()).toEqual([
    `${NOAA_ORIGIN}/products/geospace/propagated-solar-wind-1-hour.json`,
    `${NOAA_ORIGIN}/products/noaa-planetary-k-index.json`,
  ]);
  for (const request of externalRequests) {
    const { cookie, authorization, referer } = await request.allHeaders();
    expect([cookie, authorization, referer].filter(Boolean)).toEqual([]);
  }
});

test('NetInfo does not poll', async ({ page }) => {
  const headRequests = [];
  page.on('request', (request) => request.method() === 'HEAD' && headRequests.push(request.url()));
  await page.clock.install();
  await page.goto('/sky');
  await expect(page.getByText('4.33')).toBeVisible();
  await page.clock.runFor(2 * MINUTE_MS);
  expect(headRequests).toEqual([]);
});
