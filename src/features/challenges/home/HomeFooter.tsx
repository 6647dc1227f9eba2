import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/layout';
import { LinkRow } from '@/components/LinkRow';
import { Section } from '@/components/Section';
import type { Challenge } from '@/domain/challenge';
import { CATEGORY_PRESENTATION, describeTerms } from '../categories';
import { STARTER_IDEAS } from '../starterIdeas';

interface HomeFooterProps {
  challenges: Challenge[];
  hasStarterIdeas: boolean;
}

/** Returns, for example, "3 completed · 1 abandoned", or an empty string if none has ended. */
function summarizePastChallenges(challenges: Challenge[]): string {
  return ['completed', 'abandoned']
    .map((status) => ({
      status,
      count: challenges.filter((item) => item.status === status).length,
    }))
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => `${count} ${status}`)
    .join(' · ');
}

export function HomeFooter({ challenges, hasStarterIdeas }: HomeFooterProps): ReactElement {
  const pastSummary = summarizePastChallenges(challenges);
  return (
    <View style={layout.stack}>
      {pastSummary !== '' && (
        <LinkRow
          icon="archive-outline"
          title="Past challenges"
          subtitle={pastSummary}
          onPress={() => router.navigate('/past')}
        />
      )}
      {hasStarterIdeas && (
        <Section label="Or start from an idea" style={layout.stack}>
          {STARTER_IDEAS.map((idea) => (
            <LinkRow
              key={idea.id}
              icon={CATEGORY_PRESENTATION[idea.category].icon}
              title={idea.title}
              subtitle={describeTerms(idea)}
              onPress={() => router.navigate(`/challenge/new?idea=${idea.id}`)}
            />
          ))}
        </Section>
      )}
    </View>
  );
}
