import {
  countCharacters,
  exceedsUtf8Bytes,
  formatCount,
  getComparisonKey,
  getExcerpt,
  isBlank,
} from '../text';

describe('countCharacters', () => {
  it('counts an emoji as one character', () => {
    expect(countCharacters('a😀b')).toBe(3);
  });

  it('ignores surrounding whitespace', () => {
    expect(countCharacters('  a b\n')).toBe(3);
  });
});

describe.each([
  ['abc', 3],
  ['日本語', 9],
  ['😀', 4],
])('exceedsUtf8Bytes for %s', (text, byteCount) => {
  it(`is false at a limit of ${byteCount}`, () => {
    expect(exceedsUtf8Bytes(text, byteCount)).toBe(false);
  });

  it('is true at one byte less', () => {
    expect(exceedsUtf8Bytes(text, byteCount - 1)).toBe(true);
  });
});

describe('isBlank', () => {
  it.each(['', ' \n\t', '\u00A0\u3000', '\u200B \u200F'])('is true for %j', (text) => {
    expect(isBlank(text)).toBe(true);
  });

  it('is false for an emoji sequence that contains joiners', () => {
    expect(isBlank('👩\u200D💻')).toBe(false);
  });
});

describe('getComparisonKey', () => {
  it.each([
    ['No sugar', ' no  SUGAR '],
    ['Caf\u00E9', 'CAFE\u0301'],
    ['Straße', 'STRASSE'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['İçki yok', 'içki yok'],
    ['No sugar', 'Ｎｏ\u00A0sugar\u200B'],
  ])('is equal for %j and %j', (first, second) => {
    expect(getComparisonKey(first)).toBe(getComparisonKey(second));
  });

  it('differs for words that differ by an accent', () => {
    expect(getComparisonKey('año')).not.toBe(getComparisonKey('ano'));
  });
});

describe('getExcerpt', () => {
  it('does not split an emoji', () => {
    expect(getExcerpt('ab😀cd', 3)).toBe('ab…');
  });

  it('joins lines', () => {
    expect(getExcerpt('one\n\ntwo', 20)).toBe('one two');
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 days'],
    [1, '1 day'],
    [2, '2 days'],
    [1000, '1,000 days'],
  ])('formats %i as %s', (count, expected) => {
    expect(formatCount(count, 'day')).toBe(expected);
  });
});
