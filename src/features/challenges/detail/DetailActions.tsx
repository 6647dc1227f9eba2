import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { LinkRow } from '@/components/LinkRow';
import { useSheet } from '@/components/sheet/sheetContext';
import { SPACE } from '@/components/theme';
import { formatCount } from '@/core/text';
import { isActive } from '@/domain/challenge';
import type { ChallengeProps } from '../ChallengeLoader';
import { useChallengeNotes } from '../useChallengeNotes';
import { DeleteChallengeSheet } from './DeleteChallengeSheet';
import { GiveUpSheet } from './GiveUpSheet';
import { ResetSheet } from './ResetSheet';

function NotesLink({ challenge }: ChallengeProps): ReactElement {
  const notes = useChallengeNotes(challenge.id);
  return (
    <LinkRow
      icon="book-outline"
      title="Notes"
      subtitle={notes ? formatCount(notes.length, 'note') : '…'}
      onPress={() => router.navigate(`/challenge/${challenge.id}/notes`)}
      style={styles.half}
    />
  );
}

export function DetailActions({ challenge }: ChallengeProps): ReactElement {
  const { openSheet } = useSheet();
  const typedReasonRef = useRef('');

  function openResetSheet(): void {
    openSheet(
      <ResetSheet
        challenge={challenge}
        initialReason={typedReasonRef.current}
        onReasonChange={(text) => {
          typedReasonRef.current = text;
        }}
      />,
    );
  }

  return (
    <>
      <View style={styles.pair}>
        <NotesLink challenge={challenge} />
        <LinkRow
          icon="time-outline"
          title="Archive"
          subtitle={formatCount(challenge.attempts.length, 'attempt')}
          onPress={() => router.navigate(`/challenge/${challenge.id}/archive`)}
          style={styles.half}
        />
      </View>
      <View style={styles.pair}>
        <Button
          label="Add note"
          kind="tinted"
          onPress={() => router.navigate(`/entry/new?filter=${challenge.id}`)}
          style={styles.half}
        />
        {isActive(challenge) ? (
          <Button
            label="I broke it"
            kind="destructiveTinted"
            onPress={openResetSheet}
            style={styles.half}
          />
        ) : (
          <Button
            label="Start again"
            onPress={() => router.navigate(`/challenge/new?from=${challenge.id}`)}
            style={styles.half}
          />
        )}
      </View>
      <View style={styles.pair}>
        {isActive(challenge) && (
          <Button
            label="Give up"
            kind="plain"
            onPress={() => openSheet(<GiveUpSheet challenge={challenge} />)}
            style={styles.half}
          />
        )}
        <Button
          label="Delete"
          kind="plain"
          onPress={() => openSheet(<DeleteChallengeSheet challenge={challenge} />)}
          style={styles.half}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.medium },
  // Two fit on a line until their content needs more, and then each takes a whole line.
  half: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
});
