import { createFailure, createSuccess, type Result } from '@/core/result';
import { ENTRY_PREFIX, filterKeys, SETTINGS_KEY } from './keys';
import type { KeyValueStorage } from './keyValueStorage';

export type StorageResult<Value, ErrorCode = never> = Result<Value, ErrorCode | 'storage-failed'>;

type Task<Value, ErrorCode> = (storage: KeyValueStorage) => Promise<Result<Value, ErrorCode>>;

/** The only route to storage. Tasks run one at a time, in the order of the calls. */
export interface StorageQueue {
  /** Never rejects: a task that throws resolves to 'storage-failed'. */
  enqueueTask: <Value, ErrorCode = never>(
    task: Task<Value, ErrorCode>,
  ) => Promise<StorageResult<Value, ErrorCode>>;
  /** Removes every key. Tasks enqueued before it finishes are refused, so none can restore data. */
  eraseStorage: () => Promise<StorageResult<null>>;
}

/** Entries go first so that none is orphaned, and settings last so that the lock outlives the data. */
async function removeAllKeys(storage: KeyValueStorage): Promise<Result<null, never>> {
  const keys = await storage.getAllKeys();
  await storage.removeItems(filterKeys(keys, ENTRY_PREFIX));
  await storage.removeItems(
    keys.filter((key) => !key.startsWith(ENTRY_PREFIX) && key !== SETTINGS_KEY),
  );
  await storage.removeItems([SETTINGS_KEY]);
  return createSuccess(null);
}

export function createStorageQueue(storage: KeyValueStorage): StorageQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  let pendingEraseCount = 0;

  const appendTask: StorageQueue['enqueueTask'] = (task) => {
    const result = lastTask.then(() => task(storage)).catch(() => createFailure('storage-failed'));
    lastTask = result;
    return result;
  };

  return {
    enqueueTask: (task) =>
      pendingEraseCount > 0 ? Promise.resolve(createFailure('storage-failed')) : appendTask(task),

    eraseStorage: async () => {
      pendingEraseCount += 1;
      const result = await appendTask(removeAllKeys);
      pendingEraseCount -= 1;
      return result;
    },
  };
}
