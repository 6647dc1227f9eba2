import { memo, useMemo, useState, type ReactElement } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import type { ChipOption } from '@/components/ChipGroup';
import { Input } from '@/components/Input';
import { layout } from '@/components/layout';
import { useContentWidth } from '@/components/Screen';
import { SPACE } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { getComparisonKey } from '@/core/text';
import { useChallenges } from '@/state/storeHooks';
import { listChallengeOptions } from './challengeOptions';
import { ALL_FILTER, GENERAL_FILTER, type JournalFilter } from './journalFilter';

/** With more challenges than this, the row is too long to scan and gains a search field. */
const MAX_CHALLENGES_WITHOUT_SEARCH = 8;
const ALL_OPTION = { value: ALL_FILTER, label: 'All' };
const GENERAL_OPTION = { value: GENERAL_FILTER, label: 'General' };

interface ChallengeChipsProps {
  label: string;
  hasAllOption?: boolean;
  selectedValue: JournalFilter;
  onSelect: (filter: JournalFilter) => void;
}

function moveToFront(options: ChipOption<string>[], value: string): ChipOption<string>[] {
  return [
    ...options.filter((option) => option.value === value),
    ...options.filter((option) => option.value !== value),
  ];
}

/** A scrolling row of radio chips: General and every challenge, past ones included. */
export const ChallengeChips = memo(function ChallengeChips({
  label,
  hasAllOption = false,
  selectedValue,
  onSelect,
}: ChallengeChipsProps): ReactElement {
  const challenges = useChallenges((state) => state.challenges);
  const challengeOptions = useMemo(() => listChallengeOptions(challenges), [challenges]);
  const maxChipWidth = useContentWidth();
  const [query, setQuery] = useState('');
  // The initial selection, or the last one found by search, comes first so that it is in view.
  const [pinnedValue, setPinnedValue] = useState(selectedValue);

  const queryKey = getComparisonKey(query);
  const fixedOptions = hasAllOption ? [ALL_OPTION, GENERAL_OPTION] : [GENERAL_OPTION];
  const options =
    queryKey === ''
      ? [...fixedOptions, ...moveToFront(challengeOptions, pinnedValue)]
      : challengeOptions.filter((option) => getComparisonKey(option.label).includes(queryKey));

  function handleSelect(value: JournalFilter): void {
    if (queryKey !== '') setPinnedValue(value);
    setQuery('');
    onSelect(value);
  }

  return (
    <View style={layout.tightStack}>
      {challenges.length > MAX_CHALLENGES_WITHOUT_SEARCH && (
        <Input
          label="Find a challenge"
          placeholder="Find a challenge"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <FlatList
        horizontal
        role="radiogroup"
        aria-label={label}
        data={options}
        keyExtractor={(option) => option.value}
        initialNumToRender={6}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        // A mouse cannot swipe.
        showsHorizontalScrollIndicator={Platform.OS === 'web'}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
        ListEmptyComponent={<Typography variant="small">No challenge has that title.</Typography>}
        renderItem={({ item }) => (
          <View style={[styles.cell, { maxWidth: maxChipWidth }]}>
            <Chip
              label={item.label}
              isSelected={item.value === selectedValue}
              onPress={() => handleSelect(item.value)}
            />
          </View>
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The row runs to the screen's edges, through the screen's padding.
  row: { marginHorizontal: -SPACE.large },
  rowContent: { alignItems: 'center', paddingStart: SPACE.large, paddingEnd: SPACE.small },
  cell: { paddingEnd: SPACE.small },
});
