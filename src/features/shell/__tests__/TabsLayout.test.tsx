import { buildChallenge, buildEntry } from '@test/builders';
import { prepareServices, renderApp } from '@test/renderApp';
import {
  advanceTime,
  chooseRadio,
  getRadio,
  openTab,
  pressButton,
  skipTime,
  typeText,
} from '@test/userActions';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { PALETTES } from '@/components/theme';
import { DAY_MS, SECOND_MS } from '@/core/time';
import { getEntryKey } from '@/data/keys';

/** Unlike the queries, `toJSON` includes a covered screen and omits a hidden Activity. */
function listDrawnTexts(node) {
  return typeof node === 'string' ? [node] : (node.children ?? []).flatMap(listDrawnTexts);
}

it('lies under a screen that a link opened', async () => {
  await renderApp({ url: '/settings' });
  expect(router.canGoBack()).toBe(true);
});

it('draws home under a screen that a link opened, for the swipe back', async () => {
  await renderApp({ url: '/settings' });
  expect(listDrawnTexts(screen.toJSON())).toContain('No commitments yet');
});

describe('a tab that has not been opened', () => {
  const challenge = buildChallenge({ title: 'No lottery' });
  const entry = buildEntry({ body: 'A quiet day' });
  let services;

  beforeEach(async () => {
    services = prepareServices({ challenges: [challenge], entries: [entry] });
    jest.spyOn(services.storage, 'getItems');
    await renderApp({ services });
    await advanceTime(SECOND_MS);
  });

  it('is rendered after start-up, out of sight', () => {
    expect(screen.getByText('Forest', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('reads no journal entry', () => {
    expect(services.storage.getItems.mock.calls.flat(2)).not.toContain(getEntryKey(entry));
  });

  it('requests no space weather', () => {
    expect(services.spaceWeather.getSpaceWeather).not.toHaveBeenCalled();
  });

  it('loads its data when it opens', async () => {
    await openTab('Journal');
    expect(screen.getByText('A quiet day')).toBeVisible();
  });

  it('opens with the current time', async () => {
    await skipTime(14 * DAY_MS);
    await openTab('Sky');
    expect(screen.getByText('Full moon')).toBeVisible();
  });

  it('opens with the current settings', async () => {
    await pressButton('Settings');
    await chooseRadio('30 minutes');
    await pressButton('Back');
    await openTab('Sounds');
    expect(getRadio('30 minutes')).toBeChecked();
  });

  it('opens in the current theme', async () => {
    await pressButton('Settings');
    await chooseRadio('Dark');
    await pressButton('Back');
    await openTab('Sounds');
    expect(screen.getByText('Forest')).toHaveStyle({ color: PALETTES.dark.primaryText });
  });

  describe('after Erase all data', () => {
    beforeEach(async () => {
      await pressButton('Settings');
      await pressButton('Erase all data');
      await typeText('Type ERASE to confirm', 'ERASE');
      await pressButton(/^Erase$/);
    });

    it('keeps no erased data', () => {
      expect(screen.queryByText(challenge.title, { includeHiddenElements: true })).toBeNull();
    });

    it('opens without erased data', async () => {
      await openTab('Journal');
      expect(screen.getByText('No entries yet')).toBeVisible();
      expect(screen.queryByText(challenge.title)).toBeNull();
    });
  });
});
