import * as v from 'valibot';
import { createFailure, createSuccess } from '@/core/result';
import type { Timestamp } from '@/core/time';
import { draftBodySchema, entryBodySchema } from '@/domain/fields';
import {
  listUnsavedDrafts,
  type Draft,
  type EntryContent,
  type JournalEntry,
} from '@/domain/journal';
import {
  CHALLENGE_PREFIX,
  DRAFT_PREFIX,
  ENTRY_PREFIX,
  filterKeys,
  findEntryKey,
  getChallengeKey,
  getDraftKey,
  getEntryKey,
} from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { encodeRecord, timestampSchema, type RecordSchema } from './recordCodec';
import { readRecord, readRecords, type ReadError, type RecordBatch } from './recordReader';
import { writeRecord } from './recordWriter';
import type { StorageQueue, StorageResult } from './storageQueue';

const linkFields = { id: v.string(), challengeId: v.nullable(v.string()) };

const entrySchema: RecordSchema<JournalEntry> = v.object({
  ...linkFields,
  body: entryBodySchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const draftSchema: RecordSchema<Draft> = v.object({
  ...linkFields,
  body: draftBodySchema,
  updatedAt: timestampSchema,
});

/** The drafts, and a reader for the entries that were in storage when it was opened. */
export interface JournalReader {
  drafts: RecordBatch<Draft>;
  entryCount: number;
  /** Reads `count` entries from `offset`, where offset 0 is the newest. */
  readEntries: (offset: number, count: number) => Promise<StorageResult<RecordBatch<JournalEntry>>>;
}

export interface JournalRepository {
  openReader: () => Promise<StorageResult<JournalReader>>;
  /** Creates the entry, or updates the one with the same id and keeps its `createdAt`. */
  writeEntry: (
    content: EntryContent,
    now: Timestamp,
  ) => Promise<StorageResult<JournalEntry, ReadError>>;
  removeEntry: (id: string) => Promise<StorageResult<null>>;
  /** Fails without removing anything if one of `expectedEntries` is stored but cannot be read. */
  removeLinkedEntries: (
    challengeId: string,
    expectedEntries?: readonly JournalEntry[],
  ) => Promise<StorageResult<null>>;
  writeDraft: (draft: Draft) => Promise<StorageResult<null, ReadError>>;
  removeDraft: (id: string) => Promise<StorageResult<null>>;
}

/** Returns a function that turns a link to a deleted challenge into General. */
function createLinkResolver(
  keys: readonly string[],
): <Content extends EntryContent>(content: Content) => Content {
  const challengeKeys = new Set(filterKeys(keys, CHALLENGE_PREFIX));
  return (content) =>
    content.challengeId === null || challengeKeys.has(getChallengeKey(content.challengeId))
      ? content
      : { ...content, challengeId: null };
}

/** An interrupted save leaves a draft equal to its entry, which would outlive the entry's removal. */
async function removeSavedDrafts(storage: KeyValueStorage, entries: JournalEntry[]): Promise<void> {
  const draftKeys = entries.map((entry) => getDraftKey(entry.id));
  const { records: drafts } = await readRecords(storage, draftKeys, draftSchema);
  const unsavedDrafts = listUnsavedDrafts(drafts, entries);
  const savedDrafts = drafts.filter((draft) => !unsavedDrafts.includes(draft));
  await storage.removeItems(savedDrafts.map((draft) => getDraftKey(draft.id)));
}

export function createJournalRepository({ enqueueTask }: StorageQueue): JournalRepository {
  return {
    openReader: () =>
      enqueueTask(async (storage) => {
        const keys = await storage.getAllKeys();
        const entryKeys = filterKeys(keys, ENTRY_PREFIX).sort().reverse();
        const resolveLink = createLinkResolver(keys);
        const drafts = await readRecords(storage, filterKeys(keys, DRAFT_PREFIX), draftSchema);

        return createSuccess<JournalReader>({
          drafts: { ...drafts, records: drafts.records.map(resolveLink) },
          entryCount: entryKeys.length,
          readEntries: (offset, count) =>
            enqueueTask(async () => {
              const batchKeys = entryKeys.slice(offset, offset + count);
              const batch = await readRecords(storage, batchKeys, entrySchema);
              return createSuccess({ ...batch, records: batch.records.map(resolveLink) });
            }),
        });
      }),

    writeEntry: (content, now) =>
      enqueueTask(async (storage) => {
        const keys = await storage.getAllKeys();
        const storedKey = findEntryKey(keys, content.id);
        const stored = storedKey ? await readRecord(storage, storedKey, entrySchema) : null;
        if (stored && !stored.ok) return stored;

        const resolveLink = createLinkResolver(keys);
        const createdAt = stored?.value.createdAt ?? now;
        const entry: JournalEntry = { ...resolveLink(content), createdAt, updatedAt: now };
        await writeRecord(storage, getEntryKey(entry), encodeRecord(entry), stored?.value ?? null);
        return createSuccess(entry);
      }),

    removeEntry: (id) =>
      enqueueTask(async (storage) => {
        const entryKey = findEntryKey(await storage.getAllKeys(), id);
        if (entryKey) await storage.removeItems([entryKey]);
        return createSuccess(null);
      }),

    removeLinkedEntries: (challengeId, expectedEntries = []) =>
      enqueueTask(async (storage) => {
        const entryKeys = filterKeys(await storage.getAllKeys(), ENTRY_PREFIX);
        const { records } = await readRecords(storage, entryKeys, entrySchema);
        const readableIds = new Set(records.map((entry) => entry.id));
        const isUnreadable = (entry: JournalEntry): boolean =>
          !readableIds.has(entry.id) && entryKeys.includes(getEntryKey(entry));
        if (expectedEntries.some(isUnreadable)) return createFailure('storage-failed');

        const linkedEntries = records.filter((entry) => entry.challengeId === challengeId);
        await removeSavedDrafts(storage, linkedEntries);
        await storage.removeItems(linkedEntries.map(getEntryKey));
        return createSuccess(null);
      }),

    writeDraft: (draft) =>
      enqueueTask(async (storage) => {
        const stored = await readRecord(storage, getDraftKey(draft.id), draftSchema);
        if (!stored.ok && stored.error === 'unreadable') return stored;
        const previousDraft = stored.ok ? stored.value : null;
        await writeRecord(storage, getDraftKey(draft.id), encodeRecord(draft), previousDraft);
        return createSuccess(null);
      }),

    removeDraft: (id) =>
      enqueueTask(async (storage) => {
        // An unreadable draft was never shown, so saving or discarding must leave it.
        const stored = await readRecord(storage, getDraftKey(id), draftSchema);
        if (stored.ok) await storage.removeItems([getDraftKey(id)]);
        return createSuccess(null);
      }),
  };
}
