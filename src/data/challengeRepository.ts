import { createFailure, createSuccess, type Result } from '@/core/result';
import { exceedsUtf8Bytes } from '@/core/text';
import type { Challenge } from '@/domain/challenge';
import { challengeSchema } from './challengeSchema';
import { CHALLENGE_PREFIX, filterKeys, getChallengeKey } from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { encodeRecord } from './recordCodec';
import { readRecord, readRecords, type ReadError, type RecordBatch } from './recordReader';
import { writeRecord } from './recordWriter';
import type { StorageQueue, StorageResult } from './storageQueue';

// Android writes a value over 2 MiB but cannot read it back. Both limits are in UTF-8 bytes.
const MAX_BYTES_FOR_NEW_TEXT = 1_500_000;
const MAX_BYTES_FOR_NEW_ATTEMPT = 1_900_000;

type SizeError = 'text-limit-reached' | 'attempt-limit-reached';

export interface ChallengeRepository {
  loadChallenges: () => Promise<StorageResult<RecordBatch<Challenge>>>;
  /** Writes what `buildChallenge` makes from the challenges that are in storage at that moment. */
  insertChallenge: <ErrorCode>(
    buildChallenge: (existing: Challenge[]) => Result<Challenge, ErrorCode>,
  ) => Promise<StorageResult<Challenge, ErrorCode>>;
  /** Reads the stored challenge, applies `change` to it and writes the result, in one task. */
  updateChallenge: <ErrorCode>(
    id: string,
    change: (stored: Challenge) => Result<Challenge, ErrorCode>,
  ) => Promise<StorageResult<Challenge, ErrorCode | ReadError | SizeError>>;
  removeChallenge: (id: string) => Promise<StorageResult<null>>;
}

function countHistoryTexts(challenge: Challenge): number {
  const reasonCount = challenge.attempts.filter((attempt) => attempt.reason !== null).length;
  return reasonCount + challenge.ruleChanges.length;
}

/** Only attempts, reasons and rule changes grow a record without bound, so only they are refused. */
function findSizeError(stored: Challenge, updated: Challenge, json: string): SizeError | null {
  const addsAttempt = updated.attempts.length > stored.attempts.length;
  const addsText = countHistoryTexts(updated) > countHistoryTexts(stored);
  if (addsAttempt && exceedsUtf8Bytes(json, MAX_BYTES_FOR_NEW_ATTEMPT)) {
    return 'attempt-limit-reached';
  }
  if (addsText && exceedsUtf8Bytes(json, MAX_BYTES_FOR_NEW_TEXT)) return 'text-limit-reached';
  return null;
}

async function readChallenges(storage: KeyValueStorage): Promise<RecordBatch<Challenge>> {
  const keys = filterKeys(await storage.getAllKeys(), CHALLENGE_PREFIX);
  return readRecords(storage, keys, challengeSchema);
}

export function createChallengeRepository({ enqueueTask }: StorageQueue): ChallengeRepository {
  return {
    loadChallenges: () =>
      enqueueTask(async (storage) => createSuccess(await readChallenges(storage))),

    insertChallenge: (buildChallenge) =>
      enqueueTask(async (storage) => {
        const built = buildChallenge((await readChallenges(storage)).records);
        if (!built.ok) return built;
        await writeRecord(
          storage,
          getChallengeKey(built.value.id),
          encodeRecord(built.value),
          null,
        );
        return built;
      }),

    updateChallenge: <ErrorCode>(
      id: string,
      change: (stored: Challenge) => Result<Challenge, ErrorCode>,
    ) =>
      enqueueTask<Challenge, ErrorCode | ReadError | SizeError>(async (storage) => {
        const stored = await readRecord(storage, getChallengeKey(id), challengeSchema);
        if (!stored.ok) return stored;
        const updated = change(stored.value);
        if (!updated.ok || updated.value === stored.value) return updated;

        const json = encodeRecord(updated.value);
        const sizeError = findSizeError(stored.value, updated.value, json);
        if (sizeError) return createFailure(sizeError);
        await writeRecord(storage, getChallengeKey(id), json, stored.value);
        return updated;
      }),

    removeChallenge: (id) =>
      enqueueTask(async (storage) => {
        await storage.removeItems([getChallengeKey(id)]);
        return createSuccess(null);
      }),
  };
}
