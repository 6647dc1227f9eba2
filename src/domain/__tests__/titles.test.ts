import { buildChallenge, markAbandoned, START_TIME } from '@test/builders';
import { DAY_MS } from '@/core/time';
import { isTitleTaken } from '../titles';

describe('isTitleTaken', () => {
  it('matches an active title in another case and spacing', () => {
    expect(isTitleTaken(' no  SUGAR ', [buildChallenge()], START_TIME)).toBe(true);
  });

  it('ignores a past challenge', () => {
    expect(isTitleTaken('No sugar', [markAbandoned(buildChallenge(), 0)], START_TIME)).toBe(false);
  });

  it('ignores a challenge whose completion is not stored yet', () => {
    expect(isTitleTaken('No sugar', [buildChallenge()], START_TIME + 30 * DAY_MS)).toBe(false);
  });
});
