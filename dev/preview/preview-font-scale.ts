import { Dimensions } from 'react-native';

/** A browser has no system text size. The screenshot script sets this key to exercise the large-text layouts. */
export function applyPreviewFontScale(): void {
  Dimensions.get('window').fontScale = Number(sessionStorage.getItem('font-scale') ?? 1);
}
