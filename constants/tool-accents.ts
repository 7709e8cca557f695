import type { AccentColors, ColorScheme, Gradient } from './palette';

type AccentPair = [accent: string, accentTint: string];

function createAccents(
  light: AccentPair,
  dark: AccentPair,
  gradient: Gradient,
): Record<ColorScheme, AccentColors> {
  return {
    light: { accent: light[0], accentTint: light[1], onAccent: '#FFFFFF', gradient },
    dark: { accent: dark[0], accentTint: dark[1], onAccent: '#0B1120', gradient },
  };
}

export const TOOL_ACCENTS = {
  indigo: createAccents(['#4338CA', '#E6E6FB'], ['#B4BCFD', '#2A2A66'], ['#1E1B4B', '#3730A3', '#4F46E5']),
  blue: createAccents(['#1D4ED8', '#DEE8FB'], ['#93B4FF', '#1B2F5E'], ['#0F172A', '#1E3A8A', '#1D4ED8']),
  sky: createAccents(['#03629A', '#DDEEF9'], ['#7DD3FC', '#0F3550'], ['#082F49', '#075985', '#0369A1']),
  cyan: createAccents(['#0C6780', '#DBF1F6'], ['#67E8F9', '#0E3845'], ['#083344', '#155E75', '#0E7490']),
  teal: createAccents(['#0D6B64', '#DAF2EE'], ['#5EEAD4', '#0F3A39'], ['#042F2E', '#115E59', '#0F766E']),
  emerald: createAccents(['#046C4E', '#DBF3E8'], ['#6EE7B7', '#0F3B30'], ['#022C22', '#065F46', '#047857']),
  green: createAccents(['#166A34', '#DFF3E3'], ['#86EFAC', '#153B25'], ['#052E16', '#14602F', '#157A3B']),
  amber: createAccents(['#94480A', '#FBEED2'], ['#FCD34D', '#3F3312'], ['#451A03', '#833B0E', '#AD5009']),
  orange: createAccents(['#AE3A0B', '#FCE9DD'], ['#FDBA74', '#452616'], ['#431407', '#8A2E11', '#C2410C']),
  rose: createAccents(['#B5113A', '#FCE5E9'], ['#FDA4AF', '#4A1B2A'], ['#4C0519', '#881337', '#BE123C']),
  pink: createAccents(['#B01657', '#FBE5F0'], ['#F9A8D4', '#481C38'], ['#500724', '#8F174A', '#BE185D']),
  fuchsia: createAccents(['#981AA4', '#F7E4F9'], ['#F0ABFC', '#431C4D'], ['#3B0A42', '#7A1A80', '#A21CAF']),
  violet: createAccents(['#6D28D9', '#EDE6FC'], ['#C4B5FD', '#352663'], ['#2E1065', '#5B21B6', '#7C3AED']),
};

export type ToolHue = keyof typeof TOOL_ACCENTS;
