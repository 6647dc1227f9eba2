import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { CORNER, SPACE } from '@/components/theme';
import { createThemedStyles } from '@/components/themeContext';
import { Typography } from '@/components/Typography';
import { formatWeekdayDateTime } from '@/core/dateFormat';
import type { Timestamp } from '@/core/time';

interface LockedTermsNoteProps {
  /** Null while the duration or the start is invalid. */
  endsAt: Timestamp | null;
  now: Timestamp;
}

function describeEnd(endsAt: Timestamp, now: Timestamp): string {
  const endText = formatWeekdayDateTime(endsAt, now);
  return endsAt > now ? `Ends ${endText}` : `Ended ${endText}, so it is saved as completed`;
}

export function LockedTermsNote({ endsAt, now }: LockedTermsNoteProps): ReactElement {
  return (
    <View style={[layout.row, useThemedStyles().note]}>
      <Icon name="lock-closed-outline" size={20} />
      <View style={layout.fill}>
        {endsAt !== null && <Typography variant="strong">{describeEnd(endsAt, now)}</Typography>}
        <Typography variant="small">Duration and start are locked once saved.</Typography>
      </View>
    </View>
  );
}

const useThemedStyles = createThemedStyles((palette) => ({
  note: {
    marginTop: 'auto',
    padding: SPACE.medium,
    backgroundColor: palette.brandTint,
    borderRadius: CORNER.control,
  },
}));
