import { buildLitPath } from '../moonPath';

// From the top, a sweep flag of 1 passes the right side. From the bottom, it passes the left.
it.each([
  ['a waxing crescent', 0.1, 0.1, 'M0 -100 A100 100 0 0 1 0 100 A80.0 100 0 0 0 0 -100Z'],
  ['a waxing gibbous moon', 0.4, 0.9, 'M0 -100 A100 100 0 0 1 0 100 A80.0 100 0 0 1 0 -100Z'],
  ['a waning gibbous moon', 0.6, 0.9, 'M0 -100 A100 100 0 0 0 0 100 A80.0 100 0 0 0 0 -100Z'],
  ['a waning crescent', 0.9, 0.1, 'M0 -100 A100 100 0 0 0 0 100 A80.0 100 0 0 1 0 -100Z'],
])('draws %s', (_name, cycleFraction, illumination, expectedPath) => {
  expect(buildLitPath({ cycleFraction, illumination })).toBe(expectedPath);
});
