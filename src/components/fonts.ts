import { Assistant_300Light } from '@expo-google-fonts/assistant/300Light';
import { Assistant_400Regular } from '@expo-google-fonts/assistant/400Regular';
import { Assistant_600SemiBold } from '@expo-google-fonts/assistant/600SemiBold';
import { Assistant_800ExtraBold } from '@expo-google-fonts/assistant/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform } from 'react-native';

export const FONT_SOURCES = {
  Assistant_300Light,
  Assistant_400Regular,
  Assistant_600SemiBold,
  Assistant_800ExtraBold,
  ...Ionicons.font,
};

// Assistant lacks many scripts. Phones fall back to a sans-serif; browsers default to a serif.
const FALLBACK = Platform.OS === 'web' ? ', sans-serif' : '';

export const FONT_FAMILIES = {
  light: `Assistant_300Light${FALLBACK}`,
  regular: `Assistant_400Regular${FALLBACK}`,
  semiBold: `Assistant_600SemiBold${FALLBACK}`,
  extraBold: `Assistant_800ExtraBold${FALLBACK}`,
};
