/** The outcome of an operation whose failures are expected and are shown to the user. */
export type Result<Value, ErrorCode> = { ok: true; value: Value } | { ok: false; error: ErrorCode };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const ErrorCode>(error: ErrorCode): Result<never, ErrorCode> {
  return { ok: false, error };
}
