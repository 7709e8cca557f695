import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { usePalette } from '@/context/palette';
import { getTextColor, type TextColor } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: TextColor };

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={getTextColor(usePalette(), color)} aria-hidden />;
}
