import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { HeroCard } from '@/components/HeroCard';
import { IconBadge } from '@/components/IconBadge';
import { layout } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { padTwoDigits } from '@/core/text';
import { SECOND_MS, type Timestamp } from '@/core/time';
import { SOUND_LABELS } from '@/domain/sounds';
import { useTick } from '@/hooks/useTick';
import { useSounds } from '@/state/storeHooks';

interface ReadoutProps {
  caption: string;
  value: string;
}

interface SleepCountdownProps {
  soundLabel: string;
  sleepEndsAt: Timestamp;
}

function Readout({ caption, value }: ReadoutProps): ReactElement {
  return (
    <View style={layout.shrink}>
      <Typography variant="small" color="onHeroSecondary">
        {caption}
      </Typography>
      <Typography variant="display" color="onHero">
        {value}
      </Typography>
    </View>
  );
}

function SleepCountdown({ soundLabel, sleepEndsAt }: SleepCountdownProps): ReactElement {
  const checkSleepDeadline = useSounds((state) => state.checkSleepDeadline);
  const isPlaying = useSounds((state) => state.isPlaying);
  const secondsLeft = useTick((now) => Math.max(Math.ceil((sleepEndsAt - now) / SECOND_MS), 0));

  // A paused player sends no status events, so nothing else would notice the deadline.
  useEffect(() => {
    if (secondsLeft === 0) checkSleepDeadline();
  }, [secondsLeft, checkSleepDeadline]);

  const fadeText = secondsLeft > 0 ? 'fades out in' : 'is fading out';
  return (
    <Readout
      caption={`${soundLabel} ${isPlaying ? fadeText : 'is paused. Timer ends in'}`}
      value={`${Math.floor(secondsLeft / 60)}:${padTwoDigits(secondsLeft % 60)}`}
    />
  );
}

export function PlayerCard(): ReactElement {
  const soundKey = useSounds((state) => state.soundKey);
  const isPlaying = useSounds((state) => state.isPlaying);
  const sleepEndsAt = useSounds((state) => state.sleepEndsAt);
  const playSound = useSounds((state) => state.playSound);
  const pauseSound = useSounds((state) => state.pauseSound);
  const soundLabel = SOUND_LABELS[soundKey];

  return (
    <HeroCard style={layout.splitRow}>
      {sleepEndsAt === null ? (
        <Readout caption={isPlaying ? 'Playing' : 'Not playing'} value={soundLabel} />
      ) : (
        // Remounting resubscribes to the ticker, which then reads the clock for the new deadline.
        <SleepCountdown key={sleepEndsAt} soundLabel={soundLabel} sleepEndsAt={sleepEndsAt} />
      )}
      <Touchable
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onPress={isPlaying ? pauseSound : () => playSound(soundKey)}
      >
        <IconBadge
          name={isPlaying ? 'pause' : 'play'}
          size={64}
          color="heroIcon"
          background="onHero"
        />
      </Touchable>
    </HeroCard>
  );
}
