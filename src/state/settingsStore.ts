import { createStore, type StoreApi } from 'zustand';
import type { Result } from '@/core/result';
import type { ReadError } from '@/data/recordReader';
import type { SingleRecordRepository } from '@/data/singleRecordRepositories';
import { INITIAL_SETTINGS, type Settings } from '@/domain/settings';
import type { Services } from '@/services/services';
import type { ActionResult } from './actionErrors';

export interface SettingsState {
  loadStatus: 'loading' | 'ready' | 'unreadable';
  settings: Settings;
  loadSettings: () => Promise<void>;
  /** Applies `changes` to the stored settings. This replaces an unreadable record. */
  saveSettings: (changes: Partial<Settings>) => ActionResult<Settings>;
}

export function createSettingsStore(
  { lock }: Services,
  repository: SingleRecordRepository<Settings>,
): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => {
    function getBaseSettings(stored: Result<Settings, ReadError>): Settings {
      if (stored.ok) return stored.value;
      return stored.error === 'not-found' ? INITIAL_SETTINGS : get().settings;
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

      saveSettings: async (changes) => {
        const result = await repository.updateRecord((stored) => ({
          ...getBaseSettings(stored),
          ...changes,
        }));
        if (result.ok) set({ loadStatus: 'ready', settings: result.value });
        return result;
      },
    };
  });
}
