import { expect } from '@playwright/test';
import { DAY_MS, SECOND_MS } from '@/core/time';
import { buildChallenge, START_TIME } from '../test/builders';
import { getCard, openWithRecords } from './support/actions';
import { buildExtremeRecords } from './support/extremeRecords';
import { test } from './support/fixtures';
import { setTextScale } from './support/textScale';
import { visitEveryScreen } from './support/visitEveryScreen';

/** Runs in the page. Returns text that is cut or off screen, and targets under 44 points. */
function findLayoutFaults() {
  const listVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );

  function isInHorizontalList(element) {
    const group = element.closest('[role=radiogroup]');
    return group !== null && getComputedStyle(group).overflowX === 'auto';
  }

  function isClipped(text) {
    const { left, right } = text.getBoundingClientRect();
    const isOffScreen = (left < 0 || right > innerWidth) && !isInHorizontalList(text);
    const overflowsParent = right > text.parentElement.getBoundingClientRect().right + 1;
    return isOffScreen || overflowsParent || text.scrollWidth > text.clientWidth + 1;
  }

  function isTooSmall(control) {
    return control.offsetWidth < 44 || control.offsetHeight < 44;
  }

  // Tab labels are excluded: a phone caps their scale, and setTextScale cannot.
  const texts = listVisible('[dir=auto]:not(input, textarea, [role=tab] *)');
  const controls = listVisible(
    'button, input, textarea, [role=radio], [role=tab], [role=switch], [role=slider]',
  );
  return [
    ...texts.filter(isClipped).map((text) => `Clipped: ${text.textContent.slice(0, 40)}`),
    ...controls.filter(isTooSmall).map((control) => `Too small: ${control.outerHTML.slice(0, 80)}`),
  ];
}

const CONFIGURATIONS = [
  { name: 'text at 200% on a small phone', width: 320, height: 568, textScale: 2 },
  {
    name: 'the half of a small phone that a keyboard leaves',
    width: 320,
    height: 284,
    textScale: 1,
  },
];

for (const { name, width, height, textScale } of CONFIGURATIONS) {
  test(`the longest content fits with ${name}`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await setTextScale(page, textScale);
    await openWithRecords(page, buildExtremeRecords(Date.now()));
    await visitEveryScreen(page, async (screenName) => {
      expect.soft(await page.evaluate(findLayoutFaults), screenName).toEqual([]);
    });
  });
}

test('timer fields do not move between the narrowest and the widest digits', async ({ page }) => {
  const challenge = buildChallenge({ durationDays: 365 });
  await page.clock.setFixedTime(START_TIME + 111 * DAY_MS + (11 * 3600 + 11 * 60 + 11) * SECOND_MS);
  await openWithRecords(page, { challenges: [challenge] });
  const card = getCard(page, 'No sugar');
  const narrowBox = await card.getByText('11s').boundingBox();

  await page.clock.setFixedTime(START_TIME + 365 * DAY_MS - SECOND_MS);
  await expect(card).toHaveText(/364d\s*23h\s*59m\s*59s/);
  expect(await card.getByText('59s').boundingBox()).toEqual(narrowBox);
});
