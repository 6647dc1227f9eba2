/** The size of Android's CursorWindow. A larger value can be written but not read. */
export const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;

/** The cap that plugins/withStorageCap.js sets. */
const DEFAULT_CAPACITY_BYTES = 256 * 1024 * 1024;

function countEntryBytes(key, value) {
  return value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);
}

/**
 * An in-memory KeyValueStorage with the limits of Android and iOS together. Tests read and edit
 * the persisted bytes through `values`.
 */
export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  // On iOS a rejected write still changes the memory cache, which reads use until a restart.
  const memoryCache = new Map();
  let capacityBytes = DEFAULT_CAPACITY_BYTES;

  function countUsedBytes() {
    return [...values].reduce((sum, [key, value]) => sum + countEntryBytes(key, value), 0);
  }

  function readValue(key) {
    const value = memoryCache.get(key) ?? values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_MAX_READ_BYTES) {
      throw new Error(`The value of key "${key}" exceeds ${ANDROID_MAX_READ_BYTES} bytes`);
    }
    return value;
  }

  return {
    values,
    countUsedBytes,
    /** Rejects writes that take the total past `byteCount`. With no argument, restores the default. */
    setCapacity: (byteCount = DEFAULT_CAPACITY_BYTES) => {
      capacityBytes = byteCount;
    },
    clearMemoryCache: () => memoryCache.clear(),

    getAllKeys: async () => [...new Set([...values.keys(), ...memoryCache.keys()])],
    getItems: async (keys) => keys.map(readValue),
    setItem: async (key, value) => {
      const addedBytes = countEntryBytes(key, value) - countEntryBytes(key, values.get(key));
      if (countUsedBytes() + addedBytes > capacityBytes) {
        memoryCache.set(key, value);
        throw new Error(`Writing key "${key}" exceeds the capacity of ${capacityBytes} bytes`);
      }
      memoryCache.delete(key);
      values.set(key, value);
    },
    removeItems: async (keys) => {
      for (const key of keys) {
        memoryCache.delete(key);
        values.delete(key);
      }
    },
  };
}
