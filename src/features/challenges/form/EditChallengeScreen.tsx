import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormTextField } from '@/components/FormTextField';
import { navigateBack } from '@/components/navigateBack';
import { removeById } from '@/core/collections';
import { isActive } from '@/domain/challenge';
import { createEditChallengeSchema } from '@/domain/challengeForm';
import { getCompletionTime } from '@/domain/streak';
import { useAppRuntime, useChallenges } from '@/state/storeHooks';
import { ChallengeLoader, type ChallengeProps } from '../ChallengeLoader';
import { FormScreen } from './FormScreen';
import { LockedTermsNote } from './LockedTermsNote';
import { SaveControls } from './SaveControls';
import { RULE_FIELD_PROPS, TITLE_FIELD_PROPS } from './textFieldProps';
import { useChallengeForm } from './useChallengeForm';

function EditChallengeForm({ challenge }: ChallengeProps): ReactElement {
  const { getNow } = useAppRuntime().services.clock;
  const challenges = useChallenges((state) => state.challenges);
  const editChallenge = useChallenges((state) => state.editChallenge);
  const [original] = useState(challenge);

  const otherChallenges = removeById(challenges, challenge.id);
  const { control, saveControlsProps, currentMinute } = useChallengeForm({
    schema: createEditChallengeSchema({ otherChallenges, getNow }),
    defaultValues: { title: original.title, rule: original.rule },
    discardTitle: `Discard changes to “${challenge.title}”?`,
    // An untouched field is not sent, so it cannot revert a change made in another browser tab.
    saveValues: ({ title, rule }) =>
      editChallenge(challenge.id, {
        title: title === original.title ? undefined : title,
        rule: rule === original.rule ? undefined : rule,
      }),
    onSaved: navigateBack,
  });

  // A challenge that completes during the edit keeps its form, and Save explains the refusal.
  if (!isActive(original)) return <Redirect href={`/challenge/${challenge.id}`} />;
  return (
    <FormScreen title="Edit challenge">
      <FormTextField control={control} {...TITLE_FIELD_PROPS} />
      <FormTextField
        control={control}
        {...RULE_FIELD_PROPS}
        hint="Each change to the rule is kept in the archive, with its time and the old wording."
      />
      <LockedTermsNote endsAt={getCompletionTime(challenge)} now={currentMinute} />
      <SaveControls {...saveControlsProps} />
    </FormScreen>
  );
}

export function EditChallengeScreen(): ReactElement {
  return <ChallengeLoader component={EditChallengeForm} />;
}
