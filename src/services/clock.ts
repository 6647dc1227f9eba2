import type { Timestamp } from '@/core/time';

export interface Clock {
  getNow: () => Timestamp;
}

export const deviceClock: Clock = { getNow: () => Date.now() };
