import * as v from 'valibot';
import { DEFAULT_KEYPAD_LAYOUT } from '@/constants/keys';
import { MAX_DECIMAL_PLACES } from '@/constants/limits';
import { SYSTEM_THEME_ID } from '@/constants/themes';
import { NUMBER_FORMATS, type NumberFormatId } from '@/lib/number-format/number-format';
import { createIntegerRangeSchema, idSchema } from '@/lib/storage/field-schemas';
import { defineObjectRecord } from '@/lib/storage/record-definition';
import { keypadLayoutSchema } from './keypad-layout';

export const MIN_DISPLAY_FONT_SCALE = 0.8;
export const MAX_DISPLAY_FONT_SCALE = 1.4;

export const settingsSchema = v.object({
  themeId: idSchema,
  buttonShape: v.picklist(['round', 'square']),
  fontScale: v.pipe(v.number(), v.minValue(MIN_DISPLAY_FONT_SCALE), v.maxValue(MAX_DISPLAY_FONT_SCALE)),
  historyDensity: v.picklist(['compact', 'comfortable']),
  animations: v.boolean(),
  haptics: v.boolean(),
  /** null shows up to 15 significant digits. */
  decimalPlaces: v.nullable(createIntegerRangeSchema(0, MAX_DECIMAL_PLACES)),
  // For the next three fields, null follows the device.
  numberFormatId: v.nullable(v.picklist(Object.keys(NUMBER_FORMATS) as NumberFormatId[])),
  currencyCode: v.nullable(v.pipe(v.string(), v.regex(/^[A-Z]{3}$/))),
  measurementSystem: v.nullable(v.picklist(['metric', 'imperial'])),
  keypadLayout: keypadLayoutSchema,
  dismissedHintIds: v.pipe(v.array(idSchema), v.maxLength(20)),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  themeId: SYSTEM_THEME_ID,
  buttonShape: 'round',
  fontScale: 1,
  historyDensity: 'comfortable',
  animations: true,
  haptics: true,
  decimalPlaces: null,
  numberFormatId: null,
  currencyCode: null,
  measurementSystem: null,
  keypadLayout: DEFAULT_KEYPAD_LAYOUT,
  dismissedHintIds: [],
};

export const SETTINGS_RECORD = defineObjectRecord('settings', settingsSchema, DEFAULT_SETTINGS);
