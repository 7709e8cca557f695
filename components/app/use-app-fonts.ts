import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync, useFonts } from 'expo-font';

const FONTS = {
  SpaceGrotesk_400Regular,
  SpaceGrotesk_500Medium,
  SpaceGrotesk_600SemiBold,
  SpaceGrotesk_700Bold,
  ...Ionicons.font,
};

/** Starts loading the fonts, so that it overlaps the evaluation of the router. `useAppFonts` handles a failure. */
export function preloadAppFonts(): void {
  loadAsync(FONTS).catch(() => {});
}

/** True once the bundled fonts have loaded or failed; after a failure the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || error !== null;
}
