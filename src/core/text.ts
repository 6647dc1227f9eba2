/** Zero-width and direction marks, which keyboards and pasted text insert without showing them. */
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\uFE0F/g;
const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** The code point of zero in Arabic, Persian, the Indic scripts, South-East Asian and full width. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0x0e50,
  0x0ed0, 0x0f20, 0x1040, 0x17e0, 0xff10,
];

/** Counts the code points of `text` after trimming. Counters and validators both use it. */
export function countCharacters(text: string): number {
  const trimmedText = text.trim();
  const surrogatePairCount = trimmedText.match(SURROGATE_PAIRS)?.length ?? 0;
  return trimmedText.length - surrogatePairCount;
}

export function exceedsUtf8Bytes(text: string, maxByteCount: number): boolean {
  // A UTF-16 unit takes at most 3 bytes of UTF-8, so short text needs no encoding.
  return text.length * 3 > maxByteCount && new TextEncoder().encode(text).length > maxByteCount;
}

export function isBlank(text: string): boolean {
  return text.replace(INVISIBLE_CHARACTERS, '').trim() === '';
}

/** Returns a key that is equal for texts that differ only in case, spacing or Unicode form. */
export function getComparisonKey(text: string): string {
  const spacedText = text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ');
  // Upper case first folds ß with ss and ς with σ. Lower-casing İ leaves a combining dot.
  return spacedText
    .trim()
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307/g, 'i');
}

function convertDigitToAscii(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Trims `text` and replaces the decimal digits of other scripts with 0-9. */
export function normalizeDigits(text: string): string {
  return Array.from(text.replace(INVISIBLE_CHARACTERS, '').trim(), convertDigitToAscii).join('');
}

/** Returns the start of `text` on one line, without splitting a surrogate pair. */
export function getExcerpt(text: string, maxLength: number): string {
  const trimmedText = text.trim();
  const excerpt = trimmedText.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
  return excerpt.replace(/\s+/g, ' ') + (trimmedText.length > maxLength ? '…' : '');
}

/** Groups thousands for the app's English sentences: 10000 becomes "10,000". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
