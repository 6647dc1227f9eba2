import { useMemo, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import * as v from 'valibot';
import { Chip } from '@/components/Chip';
import { layout } from '@/components/layout';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { TextField } from '@/components/TextField';
import { CORNER, SPACE } from '@/components/theme';
import { createThemedStyles } from '@/components/themeContext';
import { Typography } from '@/components/Typography';
import { formatDurationInWords } from '@/core/durationFormat';
import { getExcerpt } from '@/core/text';
import { getLatestAttempt } from '@/domain/challenge';
import { optionalReasonSchema, TEXT_LIMITS } from '@/domain/fields';
import { listFrequentReasons } from '@/domain/statistics';
import { getElapsedMs } from '@/domain/streak';
import { useTick } from '@/hooks/useTick';
import { getFailureMessage } from '@/state/actionErrors';
import { useChallenges } from '@/state/storeHooks';
import type { ChallengeProps } from '../ChallengeLoader';

const MAX_REASON_CHIPS = 3;
const MAX_CHIP_LENGTH = 32;

interface ResetSheetProps extends ChallengeProps {
  /** The opener keeps the typed reason, so that closing the sheet does not discard it. */
  initialReason: string;
  onReasonChange: (text: string) => void;
}

export function ResetSheet({
  challenge,
  initialReason,
  onReasonChange,
}: ResetSheetProps): ReactElement {
  const styles = useThemedStyles();
  const resetStreak = useChallenges((state) => state.resetStreak);
  const streakText = useTick((now) => formatDurationInWords(getElapsedMs(challenge, now)));
  const frequentReasons = useMemo(
    () => listFrequentReasons(challenge, MAX_REASON_CHIPS),
    [challenge],
  );
  const [reasonText, setReasonText] = useState(initialReason);
  const reasonError = v.safeParse(optionalReasonSchema, reasonText).issues?.[0].message;

  function changeReason(text: string): void {
    setReasonText(text);
    onReasonChange(text);
  }

  async function handleConfirm(): Promise<string | null> {
    const reason = v.parse(optionalReasonSchema, reasonText);
    const result = await resetStreak(challenge.id, getLatestAttempt(challenge).id, reason);
    if (result.ok) {
      onReasonChange('');
      AccessibilityInfo.announceForAccessibility('Streak reset. You are on day 1.');
    }
    return getFailureMessage(result);
  }

  return (
    <ConfirmSheet
      title={`Reset “${challenge.title}”?`}
      consequence={`Your streak of ${streakText} goes to the archive and you start again from day one.`}
      confirmLabel="Reset streak"
      isConfirmDisabled={reasonError !== undefined}
      onConfirm={handleConfirm}
    >
      <View style={styles.rule}>
        <Typography variant="section">Your rule</Typography>
        <Typography>{challenge.rule}</Typography>
      </View>
      <TextField
        label="Reason (optional)"
        placeholder="What happened?"
        characterLimit={TEXT_LIMITS.reason}
        value={reasonText}
        onChangeText={changeReason}
        errorMessage={reasonError}
      />
      {frequentReasons.length > 0 && (
        <View style={layout.wrappingRow}>
          {frequentReasons.map((reason) => (
            <Chip
              key={reason}
              label={getExcerpt(reason, MAX_CHIP_LENGTH)}
              onPress={() => changeReason(reason)}
            />
          ))}
        </View>
      )}
    </ConfirmSheet>
  );
}

const useThemedStyles = createThemedStyles((palette) => ({
  rule: { padding: SPACE.medium, borderRadius: CORNER.control, backgroundColor: palette.fill },
}));
