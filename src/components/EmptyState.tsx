import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import type { GlyphName } from './Icon';
import { IconBadge } from './IconBadge';
import { SPACE } from './theme';
import { Typography } from './Typography';

export interface EmptyStateProps {
  icon: GlyphName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  headingLevel?: 1 | 2;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  headingLevel = 2,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge name={icon} size={72} />
      <Typography role="heading" aria-level={headingLevel} variant="heading" style={styles.text}>
        {title}
      </Typography>
      <Typography color="secondaryText" style={styles.text}>
        {message}
      </Typography>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.huge,
  },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  action: { minWidth: 180, marginTop: SPACE.medium },
});
