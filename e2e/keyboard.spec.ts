import { expect } from '@playwright/test';
import {
  expectStatistics,
  getButton,
  getCard,
  getField,
  getRadio,
  getText,
} from './support/actions';
import { test } from './support/fixtures';

const MAX_TAB_PRESSES = 40;

async function focusWithTabKey(page, control) {
  await expect(control).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${control} was not focused after ${MAX_TAB_PRESSES} Tab presses`);
}

async function activateControl(page, control) {
  await focusWithTabKey(page, control);
  await page.keyboard.press('Space');
}

async function typeIntoField(page, fieldName, text) {
  await focusWithTabKey(page, getField(page, fieldName));
  await page.keyboard.type(text);
}

test.beforeEach(({ page }) => page.goto('/'));

test('a challenge can be created and reset', async ({ page }) => {
  await activateControl(page, getButton(page, 'New challenge'));
  await typeIntoField(page, 'Title', 'No sugar');
  await activateControl(page, getRadio(page, '21 days'));
  await typeIntoField(page, 'Failure rule', 'Any dessert.');
  await activateControl(page, getButton(page, 'Save'));
  await activateControl(page, getCard(page, 'No sugar'));
  await activateControl(page, getButton(page, 'I broke it'));
  await activateControl(page, getButton(page, 'Reset streak'));
  await expect(getText(page, 'Day 1 of 21')).toBeVisible();
  await expectStatistics(page, ['Attempt: #2']);
});

test('an entry can be written', async ({ page }) => {
  await activateControl(page, page.getByRole('tab', { name: 'Journal' }));
  await activateControl(page, getButton(page, 'New entry'));
  await typeIntoField(page, 'Entry', '<b>Plain text</b>');
  await activateControl(page, getButton(page, 'Save'));
  await expect(getButton(page, /^General Today/)).toContainText('<b>Plain text</b>');
});

test('the volume follows the arrow keys', async ({ page }) => {
  await activateControl(page, page.getByRole('tab', { name: 'Sounds' }));
  const slider = page.getByRole('slider', { name: 'Volume' });
  await focusWithTabKey(page, slider);
  await page.keyboard.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuenow', '55');
});

test('all data can be erased', async ({ page }) => {
  await activateControl(page, getButton(page, 'Settings'));
  await activateControl(page, getButton(page, 'Erase all data'));
  await typeIntoField(page, 'Type ERASE to confirm', 'ERASE');
  await activateControl(page, getButton(page, 'Erase'));
  await expect(getText(page, 'No commitments yet')).toBeVisible();
});

test('the Tab key skips the screen of another tab', async ({ page }) => {
  await page.getByRole('tab', { name: 'Journal' }).click();
  await getButton(page, 'New entry').focus();
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
});
