import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { Typography } from '@/components/Typography';

interface StatisticsCardProps {
  statistics: { label: string; value: string }[];
}

export function StatisticsCard({ statistics }: StatisticsCardProps): ReactElement {
  return (
    <Card style={layout.wrappingRow}>
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.cell}
        >
          <Typography variant="heading">{value}</Typography>
          <Typography variant="small">{label}</Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: 78, alignItems: 'center' } });
