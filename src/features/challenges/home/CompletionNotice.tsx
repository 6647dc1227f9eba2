import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { SPACE } from '@/components/theme';
import { createThemedStyles } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { getFailureMessage } from '@/state/actionErrors';
import { useChallenges } from '@/state/storeHooks';
import type { ChallengeProps } from '../ChallengeLoader';
import { describeCompletion } from '../outcomes';

export function CompletionNotice({ challenge }: ChallengeProps): ReactElement {
  const styles = useThemedStyles();
  const dismissCompletionNotice = useChallenges((state) => state.dismissCompletionNotice);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function handleDismiss(): Promise<void> {
    setFailureMessage(getFailureMessage(await dismissCompletionNotice(challenge.id)));
  }

  return (
    <>
      <Card style={styles.card}>
        <Touchable
          onPress={() => router.navigate(`/challenge/${challenge.id}`)}
          style={[layout.row, layout.fill]}
        >
          <IconBadge name="checkmark" color="onBrand" background="green" />
          <View style={layout.fill}>
            <Typography variant="cardTitle">{`Completed: ${challenge.title}`}</Typography>
            <Typography variant="small">{describeCompletion(challenge)}</Typography>
          </View>
        </Touchable>
        <IconButton label="Dismiss" icon="close" kind="plain" onPress={handleDismiss} />
      </Card>
      <Notice message={failureMessage} />
    </>
  );
}

const useThemedStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACE.tiny,
    backgroundColor: palette.greenTint,
  },
}));
