import NetInfo from '@react-native-community/netinfo';
import { createDeviceNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(async () => ({ isConnected: true })),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('turns off reachability polling', async () => {
  await createDeviceNetwork().isOffline();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  ['isOffline', 'refresh'],
  ['subscribeToOnline', 'addEventListener'],
])('configures NetInfo before %s calls %s', async (methodName, libraryMethodName) => {
  await createDeviceNetwork()[methodName](jest.fn());
  const [configureOrder] = NetInfo.configure.mock.invocationCallOrder;
  expect(configureOrder).toBeLessThan(NetInfo[libraryMethodName].mock.invocationCallOrder[0]);
});

it('configures NetInfo once, so that listeners survive', async () => {
  const network = createDeviceNetwork();
  network.subscribeToOnline(jest.fn());
  await network.isOffline();
  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
});

it.each([
  ['none', false, true],
  ['wifi', true, false],
  ['unknown', false, false],
  ['unknown', null, false],
])('reports type %s with isConnected %s as offline: %s', async (type, isConnected, expected) => {
  NetInfo.refresh.mockResolvedValue({ type, isConnected, isInternetReachable: false });
  expect(await createDeviceNetwork().isOffline()).toBe(expected);
});
