import { ANDROID_MAX_READ_BYTES } from '../fakeStorage';

const NULLABLE_FIELDS = ['challengeId', 'endedAt', 'reason'];
const SAMPLE_VALUES = ['text', 7, true, null, [], {}];

function getJsonType(value) {
  if (value === null) return 'null';
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Returns the path and value of every field and array element, at any depth. */
function listFields(node, parentPath = []) {
  if (node === null || typeof node !== 'object') return [];
  return Object.entries(node).flatMap(([name, value]) => {
    const path = [...parentPath, name];
    return [{ path, value, isElement: Array.isArray(node) }, ...listFields(value, path)];
  });
}

/** A `value` of undefined drops the field. */
function replaceField(json, path, value) {
  const record = JSON.parse(json);
  const parent = path.slice(0, -1).reduce((node, name) => node[name], record);
  parent[path.at(-1)] = value;
  return JSON.stringify(record);
}

function listRetypedRecords(json) {
  return listFields(JSON.parse(json)).flatMap(({ path, value }) => {
    const isNullable = NULLABLE_FIELDS.includes(path.at(-1));
    const validTypes = isNullable ? ['string', 'null'] : [getJsonType(value)];
    const invalidValues = SAMPLE_VALUES.filter((item) => !validTypes.includes(getJsonType(item)));
    return invalidValues.map((invalidValue) => replaceField(json, path, invalidValue));
  });
}

/** Each function returns corrupt variants of a valid stored record. */
export const CORRUPTIONS = {
  truncated: (json) => Array.from({ length: json.length }, (_, length) => json.slice(0, length)),
  'missing a field': (json) =>
    listFields(JSON.parse(json))
      .filter(({ isElement }) => !isElement)
      .map(({ path }) => replaceField(json, path, undefined)),
  'mistyped in a field': listRetypedRecords,
  'not a record': () => SAMPLE_VALUES.map((value) => JSON.stringify(value)),
  'from a newer version': (json) => [replaceField(json, ['version'], 2)],
  'too large for Android': (json) => [json.padEnd(ANDROID_MAX_READ_BYTES + 1)],
};
