import { createFailure, createSuccess, type Result } from '@/core/result';
import type { KeyValueStorage } from './keyValueStorage';
import { decodeRecord, type RecordSchema } from './recordCodec';

export type ReadError = 'not-found' | 'unreadable';

export interface RecordBatch<Value> {
  records: Value[];
  unreadableCount: number;
}

function decodeStoredValue<Value>(
  json: string | null,
  schema: RecordSchema<Value>,
): Result<Value, ReadError> {
  if (json === null) return createFailure('not-found');
  const record = decodeRecord(json, schema);
  return record === null ? createFailure('unreadable') : createSuccess(record);
}

/** Reads one record. Rejects if the storage call fails. */
export async function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: RecordSchema<Value>,
): Promise<Result<Value, ReadError>> {
  const [json] = await storage.getItems([key]);
  return decodeStoredValue(json ?? null, schema);
}

/** Reads every readable record among `keys`, and counts the others without changing them. */
export async function readRecords<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
  schema: RecordSchema<Value>,
): Promise<RecordBatch<Value>> {
  let results: Result<Value, ReadError>[] = [];
  try {
    results = (await storage.getItems(keys)).map((json) => decodeStoredValue(json, schema));
  } catch {
    // One bad value fails the whole batch. The retries are sequential because AsyncStorage merges
    // concurrent reads into one batch.
    for (const key of keys) {
      results.push(await readRecord(storage, key, schema).catch(() => createFailure('unreadable')));
    }
  }
  return {
    records: results.filter((result) => result.ok).map((result) => result.value),
    unreadableCount: results.filter((result) => !result.ok && result.error === 'unreadable').length,
  };
}
