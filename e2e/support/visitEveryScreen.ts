import { expect } from '@playwright/test';
import { answerSheet, getButton, getField, getRadio, getText, openTab } from './actions';

/** A string presses that button; a function does more. `screen` names what is then inspected. */
const STEPS = [
  { action: (page) => getButton(page, 'Settings').waitFor(), screen: 'home' },
  { action: /, Day \d+ of/, screen: 'detail' },
  { action: 'I broke it', screen: 'reset sheet', sheetAnswer: 'Cancel' },
  { action: 'Give up', screen: 'give-up sheet', sheetAnswer: 'Cancel' },
  { action: 'Delete', screen: 'delete sheet', sheetAnswer: 'Cancel' },
  { action: 'Edit', screen: 'edit form' },
  { action: 'Close' },
  { action: /^Archive/, screen: 'archive' },
  { action: 'Back' },
  { action: /^Notes/, screen: 'notes' },
  { action: /Attempt \d+ · Day/, screen: 'entry editor' },
  { action: 'Delete', screen: 'delete-entry sheet', sheetAnswer: 'Cancel' },
  { action: (page) => getField(page, 'Entry').fill('An unsaved change') },
  { action: 'Discard draft', screen: 'discard-draft sheet', sheetAnswer: 'Cancel' },
  { action: 'Back' },
  { action: 'Back' },
  { action: 'Back' },
  { action: openPastChallenges, screen: 'past challenges' },
  { action: /Completed ·/, screen: 'finished detail' },
  { action: 'Start again', screen: 'new form' },
  { action: enterInvalidValues, screen: 'new form with errors' },
  { action: 'Close', screen: 'discard sheet', sheetAnswer: 'Discard' },
  { action: 'Back' },
  { action: 'Back' },
  { action: 'Settings', screen: 'settings' },
  { action: 'Erase all data', screen: 'erase sheet', sheetAnswer: 'Cancel' },
  { action: 'Back' },
  { action: playWithTimer, screen: 'sounds' },
  { action: (page) => openTab(page, 'Journal'), screen: 'journal' },
  { action: openSky, screen: 'sky' },
];

async function openPastChallenges(page) {
  await getButton(page, /^Past challenges/).press('Enter');
}

async function enterInvalidValues(page) {
  await getField(page, 'Duration in days').fill('0');
  await getRadio(page, 'Earlier').click();
  await getField(page, 'Start time').fill('25:00');
}

async function playWithTimer(page) {
  await openTab(page, 'Sounds');
  await getRadio(page, 'Cosmos').click();
  await getRadio(page, '90 minutes').click();
}

async function openSky(page) {
  await openTab(page, 'Sky');
  await expect(getText(page, /km\/s/).first()).toBeVisible();
}

/**
 * Visits every screen and sheet from home, and calls `inspectScreen(name)` on each. It needs an
 * active challenge with a note as the first card, and a completed challenge.
 */
export async function visitEveryScreen(page, inspectScreen = async () => undefined) {
  for (const { action, screen, sheetAnswer } of STEPS) {
    if (typeof action === 'function') await action(page);
    else if (action) await getButton(page, action).first().click();

    // A trial click waits until the sheet has stopped moving.
    if (sheetAnswer) await page.getByRole('dialog').getByRole('heading').click({ trial: true });
    if (screen) await inspectScreen(screen);
    if (sheetAnswer) await answerSheet(page, sheetAnswer);
  }
}
