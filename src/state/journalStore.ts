import { createStore, type StoreApi } from 'zustand';
import { removeById, upsertById } from '@/core/collections';
import { createSuccess } from '@/core/result';
import type { JournalReader, JournalRepository } from '@/data/journalRepository';
import {
  listUnsavedDrafts,
  type Draft,
  type EntryContent,
  type JournalEntry,
} from '@/domain/journal';
import type { Services } from '@/services/services';
import type { ActionResult } from './actionErrors';

/** The first batch fills a screen. Later ones are as large as they can be without delaying input. */
const FIRST_BATCH_SIZE = 10;
const BATCH_SIZE = 250;

interface JournalData {
  /** While 'loading', `entries` holds the newest entries read so far. */
  loadStatus: 'idle' | 'loading' | 'ready' | 'failed';
  /** Newest first, by `createdAt`. */
  entries: JournalEntry[];
  drafts: Draft[];
  unreadableCount: number;
}

export interface JournalState extends JournalData {
  loadJournal: () => Promise<void>;
  /** Forgets what was loaded and cancels a load in progress. Storage is unchanged. */
  unloadJournal: () => void;
  saveEntry: (content: EntryContent) => ActionResult<JournalEntry>;
  deleteEntry: (id: string) => ActionResult<null>;
  deleteLinkedEntries: (challengeId: string) => ActionResult<null>;
  saveDraft: (content: EntryContent) => ActionResult<null>;
  /** Leaves a stored draft that this store has neither loaded nor written: the user never saw it. */
  discardDraft: (id: string) => ActionResult<null>;
  /**
   * Makes the drafts of a deleted challenge General, and any entry saved during the deletion. It
   * needs no write: the repository reads a link to a deleted challenge as General.
   */
  unlinkChallenge: (challengeId: string) => void;
}

const UNLOADED: JournalData = { loadStatus: 'idle', entries: [], drafts: [], unreadableCount: 0 };

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

export function createJournalStore(
  { clock }: Services,
  repository: JournalRepository,
): StoreApi<JournalState> {
  return createStore<JournalState>((set, get) => {
    let currentLoadId = 0;
    const writtenDraftIds = new Set<string>();

    function mergeEntries(updates: JournalEntry[]): JournalEntry[] {
      const entries = upsertById(get().entries, updates);
      return entries.sort(
        (first, second) => second.createdAt - first.createdAt || (first.id < second.id ? 1 : -1),
      );
    }

    async function loadEntries(reader: JournalReader, loadId: number): Promise<void> {
      let offset = 0;
      while (offset < reader.entryCount) {
        if (offset > 0) await waitForPaint();
        const batchSize = offset === 0 ? FIRST_BATCH_SIZE : BATCH_SIZE;
        const batch = await reader.readEntries(offset, batchSize);
        offset += batchSize;
        if (loadId !== currentLoadId) return;
        if (!batch.ok) {
          set({ loadStatus: 'failed' });
          return;
        }
        set({
          entries: mergeEntries(batch.value.records),
          unreadableCount: get().unreadableCount + batch.value.unreadableCount,
        });
      }
      set({ loadStatus: 'ready' });
    }

    async function removeDraft(id: string): ActionResult<null> {
      const result = await repository.removeDraft(id);
      if (result.ok) set({ drafts: removeById(get().drafts, id) });
      return result;
    }

    return {
      ...UNLOADED,

      loadJournal: async () => {
        if (get().loadStatus === 'loading') return;
        const loadId = ++currentLoadId;
        set({ ...UNLOADED, loadStatus: 'loading' });

        const reader = await repository.openReader();
        if (loadId !== currentLoadId) return;
        if (!reader.ok) {
          set({ loadStatus: 'failed' });
          return;
        }
        const { records: drafts, unreadableCount } = reader.value.drafts;
        set({ drafts, unreadableCount });
        await loadEntries(reader.value, loadId);
      },

      unloadJournal: () => {
        currentLoadId += 1;
        set(UNLOADED);
      },

      saveEntry: async (content) => {
        const result = await repository.writeEntry(content, clock.getNow());
        if (!result.ok) return result;
        set({ entries: mergeEntries([result.value]) });
        // If this removal fails, the draft equals its entry and listUnsavedDrafts omits it.
        await removeDraft(content.id);
        return result;
      },

      deleteEntry: async (id) => {
        const draftResult = await removeDraft(id);
        if (!draftResult.ok) return draftResult;
        const result = await repository.removeEntry(id);
        if (result.ok) set({ entries: removeById(get().entries, id) });
        return result;
      },

      deleteLinkedEntries: async (challengeId) => {
        const isLinked = (entry: JournalEntry): boolean => entry.challengeId === challengeId;
        const shownEntries = get().entries.filter(isLinked);
        const result = await repository.removeLinkedEntries(challengeId, shownEntries);
        if (result.ok) {
          set(({ entries, drafts }) => ({
            entries: entries.filter((entry) => !isLinked(entry)),
            drafts: listUnsavedDrafts(drafts, entries.filter(isLinked)),
          }));
        } else {
          // The removal is not atomic, so some of the entries may be gone.
          get().unloadJournal();
          await get().loadJournal();
        }
        return result;
      },

      saveDraft: async (content) => {
        const draft: Draft = { ...content, updatedAt: clock.getNow() };
        writtenDraftIds.add(draft.id);
        const result = await repository.writeDraft(draft);
        if (result.ok) set({ drafts: upsertById(get().drafts, [draft]) });
        return result;
      },

      discardDraft: async (id) => {
        const isKnown = writtenDraftIds.has(id) || get().drafts.some((draft) => draft.id === id);
        return isKnown ? removeDraft(id) : createSuccess(null);
      },

      unlinkChallenge: (challengeId) => {
        const removeLink = <Content extends EntryContent>(content: Content): Content =>
          content.challengeId === challengeId ? { ...content, challengeId: null } : content;
        set({ drafts: get().drafts.map(removeLink), entries: get().entries.map(removeLink) });
      },
    };
  });
}
