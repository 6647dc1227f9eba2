import { createStore, type StoreApi } from 'zustand';
import type { SingleRecordRepository } from '@/data/singleRecordRepositories';
import { INITIAL_SETTINGS, type Settings } from '@/domain/settings';
import type { Services } from '@/services/services';
import type { ActionResult } from './actionErrors';

export interface SettingsState {
  loadStatus: 'loading' | 'ready' | 'unreadable';
  settings: Settings;
  loadSettings: () => Promise<void>;
  /** Saves the current settings with `changes` applied. This replaces an unreadable record. */
  saveSettings: (changes: Partial<Settings>) => ActionResult<Settings>;
}

export function createSettingsStore(
  { lock }: Services,
  repository: SingleRecordRepository<Settings>,
): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => {
    let previousSave: Promise<unknown> = Promise.resolve();

    async function writeSettings(changes: Partial<Settings>): ActionResult<Settings> {
      const result = await repository.saveRecord({ ...get().settings, ...changes });
      if (result.ok) set({ loadStatus: 'ready', settings: result.value });
      return result;
    }

    return {
      loadStatus: 'loading',
      settings: INITIAL_SETTINGS,

      loadSettings: async () => {
        const result = await repository.loadRecord();
        if (result.ok || result.error === 'not-found') {
          set({ loadStatus: 'ready', settings: result.ok ? result.value : INITIAL_SETTINGS });
          return;
        }
        // The unreadable record may have had the lock on, so it is on wherever it can be.
        const lockEnabled = await lock.isAvailable();
        set({ loadStatus: 'unreadable', settings: { ...INITIAL_SETTINGS, lockEnabled } });
      },

      saveSettings: (changes) => {
        // Each save starts from the result of the previous one, so two quick changes both persist.
        const save = previousSave.then(() => writeSettings(changes));
        previousSave = save;
        return save;
      },
    };
  });
}
