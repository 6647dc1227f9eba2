import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '@/components/FormTextField';
import type { ChallengeTerms } from '@/domain/challenge';
import { createNewChallengeSchema, type NewChallengeInput } from '@/domain/challengeForm';
import { findContinuationStart } from '@/domain/startTime';
import { useTick } from '@/hooks/useTick';
import { useAppRuntime, useChallenges } from '@/state/storeHooks';
import { CATEGORY_PRESENTATION } from '../categories';
import { STARTER_IDEAS } from '../starterIdeas';
import { CategoryPicker } from './CategoryPicker';
import { DurationField } from './DurationField';
import { FormScreen } from './FormScreen';
import { SaveControls } from './SaveControls';
import { StartField } from './StartField';
import { StartSummary } from './StartSummary';
import { RULE_FIELD_PROPS, TITLE_FIELD_PROPS } from './textFieldProps';
import { useChallengeForm } from './useChallengeForm';

const BLANK_TERMS: ChallengeTerms = { title: '', category: 'quit', durationDays: 30, rule: '' };

function createDefaultValues({
  title,
  category,
  durationDays,
  rule,
}: ChallengeTerms): NewChallengeInput {
  return { title, category, durationDays: String(durationDays), rule, start: { mode: 'now' } };
}

/** The `idea` parameter fills the form from a starter idea, and `from` from a past challenge. */
export function NewChallengeScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ idea?: string; from?: string }>();
  const { getNow } = useAppRuntime().services.clock;
  const challenges = useChallenges((state) => state.challenges);
  const createChallenge = useChallenges((state) => state.createChallenge);
  const idea = STARTER_IDEAS.find(({ id }) => id === parameters.idea);
  const previous = challenges.find(({ id }) => id === parameters.from);
  const previousEnd = useTick((now) => (previous ? findContinuationStart(previous, now) : null));

  const { control, saveControlsProps, currentMinute } = useChallengeForm({
    schema: createNewChallengeSchema({ otherChallenges: challenges, getNow }),
    defaultValues: createDefaultValues(previous ?? idea ?? BLANK_TERMS),
    discardTitle: 'Discard this new challenge?',
    saveValues: ({ start, ...terms }) => createChallenge(terms, start),
    onSaved: () => router.dismissTo('/'),
  });
  const category = useController({ control, name: 'category' });
  const duration = useController({ control, name: 'durationDays' });
  const start = useController({ control, name: 'start' });

  return (
    <FormScreen title="New challenge">
      <FormTextField control={control} {...TITLE_FIELD_PROPS} />
      <CategoryPicker value={category.field.value} onChange={category.field.onChange} />
      <DurationField
        value={duration.field.value}
        onChange={duration.field.onChange}
        errorMessage={duration.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        {...RULE_FIELD_PROPS}
        hint={CATEGORY_PRESENTATION[category.field.value].ruleHint}
      />
      <StartField
        value={start.field.value}
        onChange={start.field.onChange}
        previousEnd={previousEnd}
        now={currentMinute}
        errorMessage={start.fieldState.error?.message}
      />
      <StartSummary start={start.field.value} durationDays={duration.field.value} />
      <SaveControls {...saveControlsProps} />
    </FormScreen>
  );
}
