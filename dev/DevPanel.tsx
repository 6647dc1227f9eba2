import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { ChipGroup, type ChipOption } from '@/components/ChipGroup';
import { layout } from '@/components/layout';
import { Section } from '@/components/Section';
import { PALETTES, SPACE } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { formatExactDuration } from '@/core/durationFormat';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import type { AppRuntime } from '@/state/storeHooks';
import { devControls, type DevControls } from './devControls';
import { loadSampleData } from './loadSampleData';

const CLOCK_STEPS = [
  { label: '+5 minutes', stepMs: 5 * MINUTE_MS },
  { label: '+1 hour', stepMs: HOUR_MS },
  { label: '+1 day', stepMs: DAY_MS },
  { label: '+7 days', stepMs: 7 * DAY_MS },
  { label: '−1 day', stepMs: -DAY_MS },
];

const WEATHER_OPTIONS: ChipOption<DevControls['weatherMode']>[] = [
  { value: 'succeed', label: 'Works' },
  { value: 'fail', label: 'Fails' },
  { value: 'offline', label: 'Offline' },
];

const LOCK_OPTIONS: ChipOption<DevControls['lockMode']>[] = [
  { value: 'pass', label: 'Passes' },
  { value: 'cancel', label: 'Is cancelled' },
  { value: 'unavailable', label: 'No passcode' },
];

function describeClock(offsetMs: number): string {
  if (offsetMs === 0) return 'real time';
  return `${formatExactDuration(Math.abs(offsetMs))} ${offsetMs > 0 ? 'ahead' : 'behind'}`;
}

/** A strip laid out below the app, so that it covers none of the app's controls. */
export function DevPanel({ runtime }: { runtime: AppRuntime }): ReactElement {
  const { clockOffsetMs, weatherMode, lockMode } = useStore(devControls);
  const [isExpanded, setIsExpanded] = useState(false);
  const paddingBottom = useSafeAreaInsets().bottom;

  function moveClock(stepMs: number): void {
    devControls.setState({ clockOffsetMs: clockOffsetMs + stepMs });
    runtime.stores.ticker.getState().refreshNow();
    runtime.stores.sounds.getState().checkSleepDeadline();
    void runtime.stores.challenges.getState().completeDueChallenges();
  }

  return (
    <View role="region" aria-label="Dev panel" style={[styles.panel, { paddingBottom }]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Typography variant="smallStrong" color="amber">
          {`Dev panel · ${describeClock(clockOffsetMs)} · space weather is canned`}
        </Typography>
      </Touchable>
      {isExpanded && (
        <ScrollView contentContainerStyle={[layout.stack, styles.content]}>
          <View style={layout.wrappingRow}>
            {CLOCK_STEPS.map(({ label, stepMs }) => (
              <Chip key={label} label={label} onPress={() => moveClock(stepMs)} />
            ))}
            <Chip label="Real time" onPress={() => moveClock(-clockOffsetMs)} />
            <Chip label="Load sample data" onPress={() => loadSampleData(runtime)} />
          </View>
          <Section label="Canned space weather">
            <ChipGroup
              label="Canned space weather"
              options={WEATHER_OPTIONS}
              selectedValue={weatherMode}
              onSelect={(mode) => devControls.setState({ weatherMode: mode })}
            />
          </Section>
          <Section label="Lock prompt">
            <ChipGroup
              label="Lock prompt"
              options={LOCK_OPTIONS}
              selectedValue={lockMode}
              onSelect={(mode) => devControls.setState({ lockMode: mode })}
            />
          </Section>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '45%', backgroundColor: PALETTES.light.amberTint },
  toggle: { alignItems: 'center', justifyContent: 'center' },
  content: { paddingHorizontal: SPACE.large, paddingBottom: SPACE.large },
});
