import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export interface HapticsService {
  playLightHaptic: () => void;
  playFirmHaptic: () => void;
}

function playHaptic(startEffect: () => Promise<void>): void {
  // Browsers log an error for a vibration that no tap preceded.
  if (Platform.OS === 'web') return;
  // A device without a vibrator rejects; the action that the haptic accompanies is unaffected.
  startEffect().catch(() => undefined);
}

export const deviceHaptics: HapticsService = {
  playLightHaptic: () => playHaptic(selectionAsync),
  playFirmHaptic: () => playHaptic(() => impactAsync(ImpactFeedbackStyle.Heavy)),
};
