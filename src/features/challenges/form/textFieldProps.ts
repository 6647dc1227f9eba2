import { TEXT_LIMITS } from '@/domain/fields';

export const TITLE_FIELD_PROPS = {
  name: 'title',
  label: 'Title',
  characterLimit: TEXT_LIMITS.title,
} as const;

export const RULE_FIELD_PROPS = {
  name: 'rule',
  label: 'Failure rule',
  characterLimit: TEXT_LIMITS.rule,
  multiline: true,
  // iOS scrolls only the innermost scroll view clear of the keyboard, and that must be the screen.
  scrollEnabled: false,
} as const;
