import { buildChallenge, markAbandoned } from '@test/builders';
import { DAY_MS } from '@/core/time';
import { listChallengeOptions } from '../challengeOptions';

function listLabels(challenges) {
  return listChallengeOptions(challenges).map((option) => option.label);
}

it('lists active challenges before past ones', () => {
  const past = markAbandoned(buildChallenge({ title: 'Past' }), 0);
  expect(listLabels([past, buildChallenge({ title: 'Active' })])).toEqual(['Active', 'Past']);
});

it('gives challenges with the same title distinct labels', () => {
  const past = [0, 0, DAY_MS].map((elapsedMs) => markAbandoned(buildChallenge(), elapsedMs));
  expect(listLabels([...past, buildChallenge()])).toEqual([
    'No sugar',
    'No sugar · ended Jan 9, 2027',
    'No sugar · ended Jan 8, 2027',
    'No sugar · ended Jan 8, 2027 (2)',
  ]);
});
