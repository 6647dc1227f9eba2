import { createStore } from 'zustand';

export interface DevControls {
  clockOffsetMs: number;
  weatherMode: 'succeed' | 'fail' | 'offline';
  lockMode: 'pass' | 'cancel' | 'unavailable';
}

/** What the dev panel sets and the stand-ins read. A reload restores these values. */
export const devControls = createStore<DevControls>(() => ({
  clockOffsetMs: 0,
  weatherMode: 'succeed',
  lockMode: 'pass',
}));
