import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '@/data/keyValueStorage';

/**
 * iOS keeps values of up to 1,024 characters in a shared manifest and longer ones in a file each.
 * A value that shrinks across that line is deleted before it is rewritten, so a crash can lose it.
 * Trailing spaces keep every value in its own atomically written file, and are valid JSON.
 */
const IOS_MIN_VALUE_LENGTH = 1025;

/** Returns the part of AsyncStorage whose keys start with `namespace` and a colon. */
export function createDeviceStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}:`;
  const addPrefix = (key: string): string => prefix + key;

  return {
    getAllKeys: async () => {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    getItems: async (keys) => {
      const pairs = await AsyncStorage.multiGet(keys.map(addPrefix));
      return pairs.map(([, value]) => value ?? null);
    },
    setItem: (key, value) => {
      const storedValue = Platform.OS === 'ios' ? value.padEnd(IOS_MIN_VALUE_LENGTH) : value;
      return AsyncStorage.setItem(addPrefix(key), storedValue);
    },
    removeItems: (keys) => AsyncStorage.multiRemove(keys.map(addPrefix)),
  };
}
