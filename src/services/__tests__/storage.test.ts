import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createDeviceStorage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createDeviceStorage('stillvow');

beforeEach(() => AsyncStorage.clear());

it('lists only the keys of its own namespace', async () => {
  await storage.setItem('settings', '{}');
  await createDeviceStorage('stillvow-dev').setItem('draft:1', '{}');
  expect(await storage.getAllKeys()).toEqual(['settings']);
});

it('removes only the keys of its own namespace', async () => {
  await storage.setItem('settings', '{}');
  await AsyncStorage.setItem('settings', '{}');
  await storage.removeItems(['settings']);
  expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
});

it('returns values in key order, with null for a missing key', async () => {
  await storage.setItem('present', '1');
  expect(await storage.getItems(['missing', 'present'])).toEqual([
    null,
    expect.stringMatching(/^1 *$/),
  ]);
});

it('pads a short value past the manifest threshold on iOS only', async () => {
  await storage.setItem('settings', '{}');
  expect(await AsyncStorage.getItem('stillvow:settings')).toHaveLength(
    Platform.OS === 'ios' ? 1025 : 2,
  );
});
