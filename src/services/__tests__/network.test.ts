import NetInfo from '@react-native-community/netinfo';
import { createDeviceNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

it('turns off reachability polling', () => {
  createDeviceNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [false, true],
  [true, false],
  [null, false],
])('reports isConnected %s as offline: %s', async (isConnected, expected) => {
  NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });
  expect(await createDeviceNetwork().isOffline()).toBe(expected);
});
