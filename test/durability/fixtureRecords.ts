import storedValues from '../fixtures/format-1.json';

export const FIXTURE_VALUES = storedValues;
export const FIXTURE_TIME = Date.parse('2027-01-08T17:00:00.000Z');

export const ACTIVE_ID = 'c0000000-0000-4000-8000-000000000001';
export const COMPLETED_ID = 'c0000000-0000-4000-8000-000000000002';
export const ABANDONED_ID = 'c0000000-0000-4000-8000-000000000003';
export const NOTICE_PENDING_ID = 'c0000000-0000-4000-8000-000000000004';
export const RUNNING_ATTEMPT_ID = 'a0000000-0000-4000-8000-000000000003';

/** One of the two entries linked to ACTIVE_ID. */
export const LINKED_ENTRY_ID = 'e0000000-0000-4000-8000-000000000001';
/** This entry also has a draft with unsaved changes. */
export const GENERAL_ENTRY_ID = 'e0000000-0000-4000-8000-000000000004';
/** A draft linked to ACTIVE_ID that has no entry yet. */
export const NEW_DRAFT_ID = 'e0000000-0000-4000-8000-000000000005';

export const ACTIVE_KEY = `challenge:${ACTIVE_ID}`;
export const LINKED_ENTRY_KEY = `entry:2026-12-04T19:00:00.000Z:${LINKED_ENTRY_ID}`;
export const NEW_DRAFT_KEY = `draft:${NEW_DRAFT_ID}`;
