import * as v from 'valibot';
import type { Timestamp } from '@/core/time';
import { CATEGORIES, type Challenge, type ChallengeEdit, type ChallengeTerms } from './challenge';
import { durationTextSchema, ruleSchema, titleSchema } from './fields';
import {
  resolveStart,
  START_ERROR_MESSAGES,
  startChoiceSchema,
  type StartChoice,
} from './startTime';
import { DUPLICATE_TITLE_MESSAGE, isTitleTaken } from './titles';

export interface NewChallengeInput extends Omit<ChallengeTerms, 'durationDays'> {
  /** The text as typed. */
  durationDays: string;
  start: StartChoice;
}

export interface NewChallengeOutput extends ChallengeTerms {
  start: StartChoice;
}

interface FormContext {
  otherChallenges: readonly Challenge[];
  /** Called at each validation, because a form can stay open for hours. */
  getNow: () => Timestamp;
}

function createUniqueTitleSchema({
  otherChallenges,
  getNow,
}: FormContext): v.GenericSchema<string> {
  return v.pipe(
    titleSchema,
    v.check((title) => !isTitleTaken(title, otherChallenges, getNow()), DUPLICATE_TITLE_MESSAGE),
  );
}

function createStartSchema({ getNow }: FormContext): v.GenericSchema<StartChoice> {
  return v.pipe(
    startChoiceSchema,
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) return;
      const start = resolveStart(dataset.value, getNow());
      if (!start.ok) addIssue({ message: START_ERROR_MESSAGES[start.error] });
    }),
  );
}

export function createNewChallengeSchema(
  context: FormContext,
): v.GenericSchema<NewChallengeInput, NewChallengeOutput> {
  return v.object({
    title: createUniqueTitleSchema(context),
    category: v.picklist(CATEGORIES),
    durationDays: durationTextSchema,
    rule: ruleSchema,
    start: createStartSchema(context),
  });
}

export function createEditChallengeSchema(context: FormContext): v.GenericSchema<ChallengeEdit> {
  return v.object({ title: createUniqueTitleSchema(context), rule: ruleSchema });
}
