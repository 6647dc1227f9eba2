import { addBreak, buildChallenge } from '@test/builders';
import { DAY_MS } from '@/core/time';
import { findNextTarget } from '../milestones';

describe('findNextTarget', () => {
  it.each`
    durationDays | bestDays | streakDays | kind           | targetDays
    ${30}        | ${0}     | ${0}       | ${'milestone'} | ${1}
    ${30}        | ${17}    | ${12}      | ${'milestone'} | ${14}
    ${30}        | ${17}    | ${14}      | ${'beat-best'} | ${18}
    ${30}        | ${17}    | ${17}      | ${'beat-best'} | ${18}
    ${30}        | ${17}    | ${18}      | ${'finish'}    | ${30}
    ${30}        | ${6}     | ${4}       | ${'beat-best'} | ${7}
    ${30}        | ${29}    | ${20}      | ${'finish'}    | ${30}
    ${1}         | ${0}     | ${0}       | ${'finish'}    | ${1}
    ${365}       | ${0}     | ${100}     | ${'milestone'} | ${180}
    ${365}       | ${0}     | ${180}     | ${'finish'}    | ${365}
  `(
    'is $kind at $targetDays for a streak of $streakDays in $durationDays days with a best of $bestDays',
    ({ durationDays, bestDays, streakDays, kind, targetDays }) => {
      const challenge = addBreak(buildChallenge({ durationDays }), bestDays * DAY_MS);
      expect(findNextTarget(challenge, streakDays)).toEqual({ kind, streakDays: targetDays });
    },
  );
});
