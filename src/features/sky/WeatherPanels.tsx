import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { Tag, type TagProps } from '@/components/Tag';
import { Typography } from '@/components/Typography';
import { formatRecentDateTime } from '@/core/dateFormat';
import type { Timestamp } from '@/core/time';
import { getKpLevel, isKpStale, isWindStale, type KpLevel } from '@/domain/spaceWeather';
import { useSky } from '@/state/storeHooks';

const KP_TAGS: Record<KpLevel, TagProps> = {
  quiet: { label: 'Quiet', tone: 'positive' },
  active: { label: 'Active', tone: 'brand' },
  storm: { label: 'Storm (G1+)', tone: 'caution' },
};

function Panel({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Card isGrouped>
      <Typography variant="section">{label}</Typography>
      {children}
    </Card>
  );
}

function Measurement({ value, unit }: { value: string; unit?: string }): ReactElement {
  return (
    <Typography variant="display" style={[layout.shrink, unit !== undefined && layout.grow]}>
      {value}
      {unit !== undefined && <Typography>{` ${unit}`}</Typography>}
    </Typography>
  );
}

export function WeatherPanels({ now }: { now: Timestamp }): ReactElement {
  const weather = useSky((state) => state.weather);
  const isUnreachable = useSky(
    ({ refreshStatus }) => refreshStatus === 'offline' || refreshStatus === 'failed',
  );

  if (!weather) {
    const message = (
      <Typography color="secondaryText">{isUnreachable ? 'Needs internet' : 'Loading…'}</Typography>
    );
    return (
      <>
        <Panel label="Kp index">{message}</Panel>
        <Panel label="Solar wind">{message}</Panel>
      </>
    );
  }

  function describeObservation(observedAt: Timestamp, isStale: boolean): string {
    const prefix = isStale || isUnreachable ? 'As of' : 'Observed';
    return `${prefix} ${formatRecentDateTime(observedAt, now, 'today')}`;
  }

  return (
    <>
      <Panel label="Kp index">
        <View style={layout.splitRow}>
          <Measurement value={weather.kp.toFixed(2)} />
          <Tag {...KP_TAGS[getKpLevel(weather.kp)]} />
        </View>
        <Typography variant="small">
          {describeObservation(weather.kpTime, isKpStale(weather, now))}
        </Typography>
      </Panel>
      <Panel label="Solar wind">
        <View style={layout.splitRow}>
          <Measurement value={weather.windSpeed.toFixed(0)} unit="km/s" />
          <Measurement value={weather.windDensity.toFixed(1)} unit="p/cm³" />
        </View>
        <Typography variant="small">
          {describeObservation(weather.windTime, isWindStale(weather, now))}
        </Typography>
      </Panel>
    </>
  );
}
