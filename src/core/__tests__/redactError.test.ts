import { inspect } from 'node:util';
import * as v from 'valibot';
import { redactError } from '../redactError';

const USER_TEXT = 'sobriety';

function captureError(throwError) {
  try {
    throwError();
  } catch (error) {
    return error;
  }
}

describe('redactError', () => {
  it.each([
    ['a JSON error', captureError(() => JSON.parse(USER_TEXT))],
    ['a schema error', captureError(() => v.parse(v.number(), USER_TEXT))],
    ['a cause', new Error('Failed', { cause: USER_TEXT })],
    ['a custom name', Object.assign(new Error('Failed'), { name: USER_TEXT })],
    ['a message line that looks like a frame', new Error(`Note\n    at ${USER_TEXT}.js:10:30`)],
    ['a thrown string', USER_TEXT],
  ])('drops user text in %s', (_description, thrownValue) => {
    expect(inspect(thrownValue)).toContain(USER_TEXT);
    expect(inspect(redactError(thrownValue), { showHidden: true })).not.toContain(USER_TEXT);
  });

  it.each([
    ['    at draw (http://localhost/js/index-1f.js:12:34)', 'index-1f.js:12:34'],
    ['    at draw (address at index.android.bundle:1:5678)', 'index.android.bundle:1:5678'],
    ['    at draw (/Stillvow.app/main.jsbundle:1:90)', 'main.jsbundle:1:90'],
  ])('keeps the name and the location of the frame %j', (frame, expectedLocation) => {
    const error = Object.assign(new TypeError('Failed'), { stack: `TypeError: Failed\n${frame}` });
    expect(redactError(error).stack).toBe(
      `TypeError: Message redacted\n    at ${expectedLocation}`,
    );
  });
});
