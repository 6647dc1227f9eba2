import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Services } from '@/services/services';
import type { Stores } from './stores';

export interface AppRuntime {
  services: Services;
  stores: Stores;
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime was called outside AppRuntimeContext');
  return runtime;
}

type SelectorHook<State> = <Selected>(selector: (state: State) => Selected) => Selected;

function createSelectorHook<State>(
  getStore: (stores: Stores) => StoreApi<State>,
): SelectorHook<State> {
  return function useSelector(selector) {
    return useStore(getStore(useAppRuntime().stores), selector);
  };
}

export const useChallenges = createSelectorHook((stores) => stores.challenges);
export const useJournal = createSelectorHook((stores) => stores.journal);
export const useSettings = createSelectorHook((stores) => stores.settings);
export const useLock = createSelectorHook((stores) => stores.lock);
export const useSounds = createSelectorHook((stores) => stores.sounds);
export const useSky = createSelectorHook((stores) => stores.sky);
