import { exceedsUtf8Bytes } from '@/core/text';
import type { KeyValueStorage } from './keyValueStorage';
import { encodeRecord } from './recordCodec';

/** Android writes a value over 2 MiB but cannot read it back. */
const MAX_RECORD_BYTES = 2_000_000;

/**
 * Replaces `previousRecord`, which is null for a new key, with `json`. If the write rejects, later
 * reads still return `previousRecord`.
 */
export async function writeRecord(
  storage: KeyValueStorage,
  key: string,
  json: string,
  previousRecord: object | null,
): Promise<void> {
  if (exceedsUtf8Bytes(json, MAX_RECORD_BYTES)) {
    throw new RangeError(`json exceeds MAX_RECORD_BYTES (${MAX_RECORD_BYTES})`);
  }
  try {
    await storage.setItem(key, json);
  } catch (error) {
    // On iOS a rejected write still changes AsyncStorage's memory cache, so a retry would read the
    // change as saved. The rollback restores that cache in the same way, even if it rejects too.
    if (previousRecord) await storage.setItem(key, encodeRecord(previousRecord));
    else await storage.removeItems([key]);
    throw error;
  }
}
