import { router } from 'expo-router';

/** Falls back to the calculator when a deep link opened the screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
