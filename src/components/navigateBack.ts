import { router } from 'expo-router';

/** Goes to the previous screen, or home if a link opened this one directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
