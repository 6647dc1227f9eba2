/** An in-memory KeyValueStorage. Tests read and edit the stored bytes through `values`. */
export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItems: async (keys) => keys.map((key) => values.get(key) ?? null),
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItems: async (keys) => {
      keys.forEach((key) => values.delete(key));
    },
  };
}
