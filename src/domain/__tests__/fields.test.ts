import * as v from 'valibot';
import {
  durationTextSchema,
  entryBodySchema,
  optionalReasonSchema,
  ruleSchema,
  titleSchema,
} from '../fields';

describe('durationTextSchema', () => {
  it.each(['30', ' 30 ', '030', '٣٠', '۳۰', '３０', '३०', '\u200F30'])('reads %j as 30', (text) => {
    expect(v.parse(durationTextSchema, text)).toBe(30);
  });

  it.each([1, 365])('accepts the limit %i', (days) => {
    expect(v.parse(durationTextSchema, String(days))).toBe(days);
  });

  it.each(['0', '366', '2.5', '-3', '1e2', '0x1e', '3²', '3 0', '', ' '])('refuses %j', (text) => {
    expect(v.safeParse(durationTextSchema, text).issues[0].message).toBe('1–365 days');
  });
});

describe.each([
  ['titleSchema', titleSchema, 60],
  ['ruleSchema', ruleSchema, 500],
  ['optionalReasonSchema', optionalReasonSchema, 200],
  ['entryBodySchema', entryBodySchema, 10_000],
])('%s', (_name, schema, limit) => {
  it(`accepts ${limit} emoji between spaces, and trims them`, () => {
    expect(v.parse(schema, ` ${'😀'.repeat(limit)} `)).toBe('😀'.repeat(limit));
  });

  it('refuses one more character and names the limit', () => {
    const { issues } = v.safeParse(schema, 'a'.repeat(limit + 1));
    expect(issues[0].message).toContain(`at most ${limit.toLocaleString('en-US')} characters`);
  });
});

describe('whitespace alone', () => {
  it.each([
    ['title', titleSchema],
    ['rule', ruleSchema],
    ['entry', entryBodySchema],
  ])('is refused as a %s', (_name, schema) => {
    expect(v.is(schema, ' \n\u200B')).toBe(false);
  });

  it('is no reason', () => {
    expect(v.parse(optionalReasonSchema, '  ')).toBeNull();
  });
});
