import type { ReactElement } from 'react';
import { SLEEP_MINUTE_OPTIONS, type SleepMinutes } from '@/domain/sleepTimer';
import { ChipGroup } from './ChipGroup';
import { Section } from './Section';

const OPTIONS = SLEEP_MINUTE_OPTIONS.map((minutes) =>
  minutes === 0
    ? { value: minutes, label: 'Off' }
    : { value: minutes, label: String(minutes), spokenLabel: `${minutes} minutes` },
);

interface SleepTimerChipsProps {
  label: string;
  selectedValue: SleepMinutes;
  onSelect: (minutes: SleepMinutes) => void;
}

export function SleepTimerChips(props: SleepTimerChipsProps): ReactElement {
  return (
    <Section label={`${props.label}, minutes`}>
      <ChipGroup {...props} options={OPTIONS} isStretched />
    </Section>
  );
}
