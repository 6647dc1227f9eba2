import { START_TIME } from '@test/builders';
import { buildSpaceWeather } from '@test/fakeServices';
import { prepareServices, renderApp, restartApp } from '@test/renderApp';
import { moveClock, pressButton } from '@test/userActions';
import { screen } from 'expo-router/testing-library';
import { DAY_MS, MINUTE_MS } from '@/core/time';

async function openSky(weatherFields) {
  const services = prepareServices();
  services.spaceWeather.getSpaceWeather.mockResolvedValue({
    ...buildSpaceWeather(START_TIME),
    ...weatherFields,
  });
  return renderApp({ url: '/sky', services });
}

it('shows the solar wind with its observed time', async () => {
  await openSky();
  expect(screen.getByText('421 km/s')).toBeVisible();
  expect(screen.getByText('4.2 p/cm³')).toBeVisible();
  expect(screen.getByText('Observed today, 11:55 AM')).toBeVisible();
});

it.each([
  [0, '0.00', 'Quiet'],
  [4.67, '4.67', 'Active'],
  [5, '5.00', 'Storm (G1+)'],
])('shows a Kp of %d as %s, %s', async (kp, expectedValue, expectedLabel) => {
  await openSky({ kp });
  expect(screen.getByText(expectedValue)).toBeVisible();
  expect(screen.getByText(expectedLabel)).toBeVisible();
});

it('dates a value that is past its healthy age', async () => {
  await openSky({ windTime: START_TIME - DAY_MS });
  expect(screen.getByText('As of Jan 7, 12:00 PM')).toBeVisible();
});

it('shows the moon and "Needs internet" offline with no cache', async () => {
  const services = prepareServices();
  services.network.setOffline(true);
  await renderApp({ url: '/sky', services });
  expect(screen.getByText('New moon')).toBeVisible();
  expect(screen.getAllByText('Needs internet')).toHaveLength(2);
});

it('shows the cached values "as of" offline', async () => {
  const services = await openSky();
  services.network.setOffline(true);
  await restartApp(services, '/sky');
  expect(screen.getByText('As of today, 11:55 AM')).toBeVisible();
});

it('offers Retry after a failure', async () => {
  const services = prepareServices();
  services.spaceWeather.getSpaceWeather.mockRejectedValueOnce(new Error('HTTP 503'));
  await renderApp({ url: '/sky', services });
  expect(screen.getByRole('alert')).toHaveTextContent('Could not update space weather.');
  await pressButton('Retry');
  expect(screen.getByText('2.33')).toBeVisible();
});

it('says when it last updated on a refresh within 15 minutes', async () => {
  await openSky();
  moveClock(5 * MINUTE_MS);
  await pressButton('Refresh');
  expect(screen.getByRole('alert')).toHaveTextContent(/Last updated at 12:00 PM/);
});
