import type { IconName } from '@/components/ui/Icon';
import type { Unit } from '@/lib/tools/units/unit';
import { UNIT_CATEGORIES, UNIT_CATEGORY_IDS, type UnitCategoryId } from '@/lib/tools/units/unit-categories';
import type { PickerOption } from '../../shared/OptionPickerDialog';

const CATEGORY_ICONS: Record<UnitCategoryId, IconName> = {
  length: 'resize-outline',
  mass: 'scale-outline',
  temperature: 'thermometer-outline',
  volume: 'beaker-outline',
  area: 'square-outline',
  speed: 'speedometer-outline',
  time: 'time-outline',
  'fuel-economy': 'car-outline',
  data: 'server-outline',
  'data-rate': 'wifi-outline',
  pressure: 'contract-outline',
  energy: 'flame-outline',
  power: 'flash-outline',
  force: 'barbell-outline',
  torque: 'build-outline',
  angle: 'compass-outline',
  frequency: 'pulse-outline',
  flow: 'water-outline',
  acceleration: 'rocket-outline',
};

/** Other words that people search with, by a word of the unit's ID. */
const ALTERNATIVE_WORDS: Record<string, string | undefined> = {
  foot: 'feet',
  inch: 'inches',
  pound: 'lbs',
  square: 'sq',
  cubic: 'cu',
  uk: 'imperial british',
  celsius: 'centigrade degrees',
  fahrenheit: 'degrees',
  micrometer: 'microns',
  psi: 'pounds',
};

/** Adds plurals and British spellings: `liter` also matches `liters` and `litres`. */
function getSynonyms(unit: Unit): string[] {
  return unit.id
    .split('-')
    .flatMap((word) => [`${word}s`, `${word.replace(/ter$/, 'tre')}s`, ALTERNATIVE_WORDS[word] ?? word]);
}

export function getUnitOptions(categoryId: UnitCategoryId): PickerOption<string>[] {
  return UNIT_CATEGORIES[categoryId].units.map((unit) => ({
    value: unit.id,
    label: unit.name,
    description: unit.symbol,
    synonyms: [unit.symbol, ...getSynonyms(unit)],
  }));
}

export function getAllUnitOptions(): PickerOption<string>[] {
  return UNIT_CATEGORY_IDS.flatMap((categoryId) =>
    getUnitOptions(categoryId).map((option) => ({
      ...option,
      description: `${option.description} · ${UNIT_CATEGORIES[categoryId].name}`,
      icon: CATEGORY_ICONS[categoryId],
    })),
  );
}

export const CATEGORY_OPTIONS: PickerOption<UnitCategoryId>[] = UNIT_CATEGORY_IDS.map((categoryId) => {
  const { name, units } = UNIT_CATEGORIES[categoryId];
  return {
    value: categoryId,
    label: name,
    icon: CATEGORY_ICONS[categoryId],
    synonyms: [categoryId, ...units.flatMap((unit) => [unit.name, unit.symbol, ...getSynonyms(unit)])],
  };
});
