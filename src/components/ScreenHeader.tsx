import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { navigateBack } from './navigateBack';
import { MIN_TARGET_SIZE, SPACE } from './theme';
import { Typography } from './Typography';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton,
  actions,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={[hasBackButton ? styles.rowWithBackButton : layout.splitRow, styles.header]}>
      {hasBackButton && <IconButton label="Back" icon="chevron-back" onPress={navigateBack} />}
      <View style={hasBackButton ? styles.titlesBesideBackButton : layout.shrink}>
        <Typography role="heading" aria-level={1} variant={hasBackButton ? 'heading' : 'title'}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="small" numberOfLines={2}>
            {subtitle}
          </Typography>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SPACE.large + MIN_TARGET_SIZE + SPACE.small,
    alignContent: 'center',
    padding: SPACE.large,
    paddingBottom: SPACE.small,
  },
  rowWithBackButton: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.medium },
  titlesBesideBackButton: { flex: 1, alignSelf: 'center' },
  actions: { flexDirection: 'row', gap: SPACE.small },
});
