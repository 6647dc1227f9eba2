import * as v from 'valibot';

const FORMAT_VERSION = 1;

/** Fields that are epoch milliseconds in memory and ISO 8601 UTC strings in storage. */
const TIMESTAMP_FIELDS = new Set([
  'createdAt',
  'updatedAt',
  'startedAt',
  'endedAt',
  'changedAt',
  'kpTime',
  'windTime',
  'fetchedAt',
]);

const ISO_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export type RecordSchema<Value> = v.GenericSchema<unknown, Value>;

export const timestampSchema = v.pipe(
  v.string(),
  v.regex(ISO_TIMESTAMP_PATTERN),
  v.transform(Date.parse),
  v.finite(),
);

export function encodeRecord(value: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...value }, (field, fieldValue: unknown) =>
    typeof fieldValue === 'number' && TIMESTAMP_FIELDS.has(field)
      ? new Date(fieldValue).toISOString()
      : fieldValue,
  );
}

/** Returns null if `json` is malformed, has another format version, or does not match `schema`. */
export function decodeRecord<Value>(json: string, schema: RecordSchema<Value>): Value | null {
  try {
    const record = JSON.parse(json) as { version?: unknown };
    return record.version === FORMAT_VERSION ? v.parse(schema, record, { abortEarly: true }) : null;
  } catch {
    return null;
  }
}
