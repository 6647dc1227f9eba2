import type { ReactElement } from 'react';
import { AlertText } from '@/components/AlertText';
import { ChipGroup, type ChipOption } from '@/components/ChipGroup';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { formatTime } from '@/core/dateFormat';
import { DAY_MS, type Timestamp } from '@/core/time';
import { MAX_BACKDATE_DAYS, type StartChoice } from '@/domain/startTime';

const DAY_OPTIONS = Array.from({ length: MAX_BACKDATE_DAYS + 1 }, (_, daysAgo) => ({
  value: daysAgo,
  label: ['Today', 'Yesterday'][daysAgo] ?? `${daysAgo} days ago`,
}));

interface StartFieldProps {
  value: StartChoice;
  onChange: (choice: StartChoice) => void;
  /** When the challenge being started again was completed, if that is a permitted start. */
  previousEnd: Timestamp | null;
  now: Timestamp;
  errorMessage?: string;
}

export function StartField({
  value,
  onChange,
  previousEnd,
  now,
  errorMessage,
}: StartFieldProps): ReactElement {
  const modeOptions: ChipOption<StartChoice['mode']>[] = [
    { value: 'now', label: 'Now' },
    { value: 'earlier', label: 'Earlier' },
  ];
  if (previousEnd !== null) {
    modeOptions.push({ value: 'previous-end', label: 'When the last one ended' });
  }

  function selectMode(mode: StartChoice['mode']): void {
    if (mode === value.mode) return;
    if (mode === 'now') onChange({ mode });
    else if (mode === 'earlier') onChange({ mode, daysAgo: 0, timeText: '' });
    else if (previousEnd !== null) onChange({ mode, previousEnd });
  }

  return (
    <>
      <Section label="Start">
        <ChipGroup
          label="Start"
          options={modeOptions}
          selectedValue={value.mode}
          onSelect={selectMode}
        />
        {value.mode !== 'earlier' && errorMessage !== undefined && (
          <AlertText message={errorMessage} />
        )}
      </Section>
      {value.mode === 'earlier' && (
        <>
          <Section label="Start day">
            <ChipGroup
              label="Start day"
              options={DAY_OPTIONS}
              selectedValue={value.daysAgo}
              onSelect={(daysAgo) => onChange({ ...value, daysAgo })}
            />
          </Section>
          <TextField
            label="Start time"
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
            placeholder={formatTime(now - value.daysAgo * DAY_MS)}
            hint="Leave it empty for this time of day. Without am or pm, it is read as 24-hour."
            value={value.timeText}
            onChangeText={(timeText) => onChange({ ...value, timeText })}
            errorMessage={errorMessage}
          />
        </>
      )}
    </>
  );
}
