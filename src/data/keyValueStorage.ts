/** The storage that the repositories need. Multi-key calls are not assumed to be atomic. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  /** Returns one value for each of `keys`, in order. One unreadable value rejects the whole call. */
  getItems: (keys: readonly string[]) => Promise<(string | null)[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
}
