import { useFocusEffect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { usePalette } from '@/components/themeContext';
import { Typography } from '@/components/Typography';
import { formatTime } from '@/core/dateFormat';
import { useCurrentMinute } from '@/hooks/useTick';
import { useSky } from '@/state/storeHooks';
import { MoonCard } from './MoonCard';
import { WeatherPanels } from './WeatherPanels';

export function SkyScreen(): ReactElement {
  const palette = usePalette();
  const now = useCurrentMinute();
  const weather = useSky((state) => state.weather);
  const refreshStatus = useSky((state) => state.refreshStatus);
  const isCacheUnreadable = useSky((state) => state.isCacheUnreadable);
  const refreshWeather = useSky((state) => state.refreshWeather);
  const watchWeather = useSky((state) => state.watchWeather);
  const [manualRefresh, setManualRefresh] = useState<'none' | 'pending' | 'finished'>('none');

  useFocusEffect(watchWeather);

  async function handleRefresh(): Promise<void> {
    setManualRefresh('pending');
    await refreshWeather();
    setManualRefresh('finished');
  }

  const isRefreshing = manualRefresh === 'pending';
  const refreshButton = (
    <IconButton label="Refresh" icon="refresh-outline" onPress={handleRefresh} />
  );

  return (
    <ScrollScreen
      header={{ title: 'Sky', actions: refreshButton }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={palette.brand}
          colors={[palette.brand]}
          progressBackgroundColor={palette.card}
        />
      }
    >
      {refreshStatus === 'failed' && !isRefreshing && (
        <Notice
          tone="caution"
          message="Could not update space weather."
          action={{ label: 'Retry', onPress: handleRefresh }}
        />
      )}
      {refreshStatus === 'offline' && <Notice tone="neutral" message="You are offline." />}
      {refreshStatus === 'current' && manualRefresh === 'finished' && weather && (
        <Notice
          tone="brand"
          message={`Last updated at ${formatTime(weather.fetchedAt)}. It refreshes every 15 minutes.`}
        />
      )}
      {isCacheUnreadable && (
        <Notice tone="caution" message="The saved space weather could not be read." />
      )}
      <MoonCard now={now} />
      <WeatherPanels now={now} />
      <Typography variant="small" style={layout.centerText}>
        Space weather from NOAA SWPC
      </Typography>
    </ScrollScreen>
  );
}
