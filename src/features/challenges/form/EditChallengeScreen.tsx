import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormTextField } from '@/components/FormTextField';
import { navigateBack } from '@/components/navigateBack';
import { removeById } from '@/core/collections';
import { isActive } from '@/domain/challenge';
import { createEditChallengeSchema } from '@/domain/challengeForm';
import { TEXT_LIMITS } from '@/domain/fields';
import { getCompletionTime } from '@/domain/streak';
import { useAppRuntime, useChallenges } from '@/state/storeHooks';
import { ChallengeLoader, type ChallengeProps } from '../ChallengeLoader';
import { FormScreen } from './FormScreen';
import { LockedTermsNote } from './LockedTermsNote';
import { SaveControls } from './SaveControls';
import { useChallengeForm } from './useChallengeForm';

function EditChallengeForm({ challenge }: ChallengeProps): ReactElement {
  const { getNow } = useAppRuntime().services.clock;
  const challenges = useChallenges((state) => state.challenges);
  const editChallenge = useChallenges((state) => state.editChallenge);
  // A challenge that completes during the edit keeps its form, and Save explains the refusal.
  const [wasActiveOnMount] = useState(isActive(challenge));

  const otherChallenges = removeById(challenges, challenge.id);
  const { control, saveControlsProps, currentMinute } = useChallengeForm({
    schema: createEditChallengeSchema({ otherChallenges, getNow }),
    defaultValues: { title: challenge.title, rule: challenge.rule },
    discardTitle: `Discard changes to “${challenge.title}”?`,
    saveValues: (edit) => editChallenge(challenge.id, edit),
    onSaved: navigateBack,
  });

  if (!wasActiveOnMount) return <Redirect href={`/challenge/${challenge.id}`} />;
  return (
    <FormScreen title="Edit challenge">
      <FormTextField
        control={control}
        name="title"
        label="Title"
        characterLimit={TEXT_LIMITS.title}
      />
      <FormTextField
        control={control}
        name="rule"
        label="Failure rule"
        multiline
        characterLimit={TEXT_LIMITS.rule}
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
