import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipGroup, type ChipOption } from '@/components/ChipGroup';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { useSheet } from '@/components/sheet/sheetContext';
import { SleepTimerChips } from '@/components/SleepTimerChips';
import { ToggleRow } from '@/components/ToggleRow';
import { Typography } from '@/components/Typography';
import type { ThemeChoice } from '@/domain/settings';
import { getFailureMessage, type ActionResult } from '@/state/actionErrors';
import { useLock, useSettings } from '@/state/storeHooks';
import { version } from '../../../package.json';
import { EraseSheet } from './EraseSheet';

const THEME_OPTIONS: ChipOption<ThemeChoice>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const { openSheet } = useSheet();
  const { settings, loadStatus, saveSettings } = useSettings((state) => state);
  const { isDeviceLockAvailable, checkDeviceLock, setLockEnabled } = useLock((state) => state);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const hasNoDeviceLock = isDeviceLockAvailable === false;

  useEffect(() => {
    void checkDeviceLock();
  }, [checkDeviceLock]);

  async function showOutcome(action: ActionResult<unknown>): Promise<void> {
    setFailureMessage(getFailureMessage(await action));
  }

  return (
    <ScrollScreen header={{ title: 'Settings', hasBackButton: true }}>
      {loadStatus === 'unreadable' && (
        <Notice
          tone="caution"
          message="Your settings could not be read. Check the ones below and save them afresh."
          action={{ label: 'Save', onPress: () => showOutcome(saveSettings({})) }}
        />
      )}
      <Notice message={failureMessage} />
      <Section label="Theme">
        <ChipGroup
          label="Theme"
          options={THEME_OPTIONS}
          selectedValue={settings.theme}
          onSelect={(theme) => showOutcome(saveSettings({ theme }))}
          isStretched
        />
      </Section>
      <SleepTimerChips
        label="Default sleep timer"
        selectedValue={settings.defaultSleepMin}
        onSelect={(defaultSleepMin) => showOutcome(saveSettings({ defaultSleepMin }))}
      />
      <Section label="Privacy">
        <ToggleRow
          label="Lock on open"
          description={
            hasNoDeviceLock
              ? 'Not available: this device has no passcode or other screen lock.'
              : 'Ask for your face, fingerprint or passcode'
          }
          isOn={settings.lockEnabled}
          isDisabled={hasNoDeviceLock}
          onChange={(isEnabled) => showOutcome(setLockEnabled(isEnabled))}
        />
      </Section>
      <Section label="Your data">
        <Card style={layout.stack}>
          <Typography>
            Your data is stored only on this device. It has no backup, and it is deleted if you
            uninstall Stillvow.
          </Typography>
          <Button
            label="Erase all data"
            kind="destructiveTinted"
            onPress={() => openSheet(<EraseSheet />)}
          />
        </Card>
      </Section>
      <Typography variant="small" style={layout.centerText}>{`Stillvow ${version}`}</Typography>
    </ScrollScreen>
  );
}
