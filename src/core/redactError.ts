const STANDARD_ERROR_NAMES = ['TypeError', 'RangeError', 'SyntaxError', 'ReferenceError'];

/** The bundle's file name, line and column at the end of a V8, Hermes or JavaScriptCore frame. */
const FRAME_LOCATION_PATTERN = /([\w.-]+\.(?:jsbundle|bundle|js|hbc))\S*?(:\d+:\d+)\)?$/;

function extractFrameLocations(error: Error): string[] {
  // The stack starts with the message, whose own lines can look like frames.
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return frames.flatMap((frame) => {
    const match = FRAME_LOCATION_PATTERN.exec(frame);
    return match ? [`    at ${match[1]}${match[2]}`] : [];
  });
}

/**
 * Returns an Error with only the standard name and the code locations of `thrownValue`. The
 * message, cause and custom properties are dropped because JSON and schema errors quote their input.
 */
export function redactError(thrownValue: unknown): Error {
  const redactedError = new Error('Message redacted');
  const isError = thrownValue instanceof Error;
  if (isError && STANDARD_ERROR_NAMES.includes(thrownValue.name)) {
    redactedError.name = thrownValue.name;
  }
  const frameLocations = isError ? extractFrameLocations(thrownValue) : [];
  redactedError.stack = [redactedError.toString(), ...frameLocations].join('\n');
  return redactedError;
}
