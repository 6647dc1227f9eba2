import { createStore, type StoreApi } from 'zustand';
import { removeById, upsertById } from '@/core/collections';
import { createFailure, createSuccess, type Result } from '@/core/result';
import type { Timestamp } from '@/core/time';
import type { ChallengeRepository } from '@/data/challengeRepository';
import type { Challenge, ChallengeEdit, ChallengeTerms } from '@/domain/challenge';
import {
  abandonChallenge,
  applyEdit,
  breakAttempt,
  clearCompletionNotice,
  completeIfDue,
  isCompletionDue,
  startChallenge,
} from '@/domain/lifecycle';
import { resolveStart, type StartChoice } from '@/domain/startTime';
import { isTitleTaken } from '@/domain/titles';
import type { Services } from '@/services/services';
import type { ActionError, ActionResult } from './actionErrors';
import type { TickerState } from './tickerStore';

type ChallengeChange = (stored: Challenge, now: Timestamp) => Result<Challenge, ActionError>;

/** `challenges` changes only after the corresponding write has succeeded. */
export interface ChallengesState {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** In creation order. */
  challenges: Challenge[];
  unreadableCount: number;
  hasUnsavedCompletion: boolean;
  loadChallenges: () => Promise<void>;
  completeDueChallenges: () => Promise<void>;
  createChallenge: (terms: ChallengeTerms, start: StartChoice) => ActionResult<Challenge>;
  editChallenge: (id: string, edit: Partial<ChallengeEdit>) => ActionResult<Challenge>;
  resetStreak: (id: string, attemptId: string, reason: string | null) => ActionResult<Challenge>;
  giveUpChallenge: (id: string) => ActionResult<Challenge>;
  dismissCompletionNotice: (id: string) => ActionResult<Challenge>;
  /** Leaves the challenge's notes. Screens call `deleteChallengeWithNotes` instead. */
  removeChallenge: (id: string) => ActionResult<null>;
}

/** Two challenges share a sequence if one was unreadable when the other was created. */
function sortBySequence(challenges: Challenge[]): Challenge[] {
  return challenges.sort(
    (first, second) => first.sequence - second.sequence || first.createdAt - second.createdAt,
  );
}

export function createChallengesStore(
  { clock, createId, haptics }: Services,
  repository: ChallengeRepository,
  ticker: StoreApi<TickerState>,
): StoreApi<ChallengesState> {
  return createStore<ChallengesState>((set, get) => {
    function publishChallenge(challenge: Challenge): void {
      // The displayed time must not be older than the timestamps that were just written.
      ticker.getState().refreshNow();
      set({ challenges: sortBySequence(upsertById(get().challenges, [challenge])) });
    }

    async function publishResult(result: Result<Challenge, ActionError>): ActionResult<Challenge> {
      if (result.ok) {
        publishChallenge(result.value);
      } else if (result.error !== 'storage-failed') {
        // A refusal usually means that the stored record is ahead of the one on screen.
        await get().loadChallenges();
      }
      return result;
    }

    async function applyChange(id: string, change: ChallengeChange): ActionResult<Challenge> {
      const now = clock.getNow();
      return publishResult(await repository.updateChallenge(id, (stored) => change(stored, now)));
    }

    return {
      loadStatus: 'loading',
      challenges: [],
      unreadableCount: 0,
      hasUnsavedCompletion: false,

      loadChallenges: async () => {
        const result = await repository.loadChallenges();
        if (!result.ok) {
          set({ loadStatus: 'failed' });
          return;
        }
        const { records, unreadableCount } = result.value;
        set({ challenges: sortBySequence(records), unreadableCount });
        await get().completeDueChallenges();
        set({ loadStatus: 'ready' });
      },

      completeDueChallenges: async () => {
        const due = get().challenges.filter((item) => isCompletionDue(item, clock.getNow()));
        const complete: ChallengeChange = (stored, now) =>
          createSuccess(completeIfDue(stored, now));
        const results = await Promise.all(due.map(({ id }) => applyChange(id, complete)));
        set({
          hasUnsavedCompletion: results.some((item) => !item.ok && item.error === 'storage-failed'),
        });
        if (results.some((result) => result.ok)) haptics.playFirmHaptic();
      },

      createChallenge: async (terms, startChoice) => {
        const now = clock.getNow();
        const start = resolveStart(startChoice, now);
        if (!start.ok) return start;

        const result = await repository.insertChallenge((existing) => {
          if (isTitleTaken(terms.title, existing, now)) return createFailure('duplicate-title');
          const sequence = Math.max(0, ...existing.map((challenge) => challenge.sequence)) + 1;
          const ids = { id: createId(), attemptId: createId() };
          return createSuccess(
            startChallenge(terms, { ...ids, sequence, startedAt: start.value }, now),
          );
        });
        return publishResult(result);
      },

      editChallenge: (id, edit) =>
        applyChange(id, (stored, now) =>
          isTitleTaken(edit.title ?? stored.title, removeById(get().challenges, id), now)
            ? createFailure('duplicate-title')
            : applyEdit(stored, edit, now),
        ),

      resetStreak: async (id, attemptId, reason) => {
        const result = await applyChange(id, (stored, now) =>
          breakAttempt(stored, { attemptId, nextAttemptId: createId(), reason }, now),
        );
        if (result.ok) haptics.playFirmHaptic();
        return result;
      },

      giveUpChallenge: (id) => applyChange(id, abandonChallenge),

      dismissCompletionNotice: (id) =>
        applyChange(id, (stored) => createSuccess(clearCompletionNotice(stored))),

      removeChallenge: async (id) => {
        const result = await repository.removeChallenge(id);
        if (result.ok) set({ challenges: removeById(get().challenges, id) });
        return result;
      },
    };
  });
}
