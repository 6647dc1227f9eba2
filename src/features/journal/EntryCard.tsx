import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { Tag } from '@/components/Tag';
import { Typography } from '@/components/Typography';
import { formatRecentDateTime } from '@/core/dateFormat';
import { getExcerpt } from '@/core/text';
import type { Timestamp } from '@/core/time';
import type { Draft, JournalEntry } from '@/domain/journal';
import { useLinkLabel } from './useLinkLabel';

const MAX_EXCERPT_LENGTH = 180;

interface EntryCardProps {
  item: JournalEntry | Draft;
  today: Timestamp;
}

export const EntryCard = memo(function EntryCard({ item, today }: EntryCardProps): ReactElement {
  const createdAt = 'createdAt' in item ? item.createdAt : null;
  const linkLabel = useLinkLabel(item.challengeId, createdAt);

  return (
    <Card onPress={() => router.navigate(`/entry/${item.id}`)}>
      <View style={layout.splitRow}>
        <Typography variant="smallStrong" color="brand" style={layout.shrink}>
          {linkLabel}
        </Typography>
        {createdAt === null ? (
          <Tag label="Draft" tone="caution" />
        ) : (
          <Typography variant="small" style={layout.shrink}>
            {formatRecentDateTime(createdAt, today, 'Today')}
          </Typography>
        )}
      </View>
      <Typography>{getExcerpt(item.body, MAX_EXCERPT_LENGTH)}</Typography>
    </Card>
  );
});
