import * as v from 'valibot';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { unitConversionSchema, unitIdSchema } from '@/lib/tools/unit-converter';
import type { MeasurementSystem } from '@/lib/tools/units/unit';
import {
  getCategoryId,
  UNIT_CATEGORIES,
  UNIT_CATEGORY_IDS,
  type UnitCategoryId,
} from '@/lib/tools/units/unit-categories';

/** The categories whose `defaultUnitIds` are an imperial and a metric unit. */
const IMPERIAL_TO_METRIC_CATEGORY_IDS: UnitCategoryId[] = [
  'length',
  'mass',
  'temperature',
  'volume',
  'area',
  'speed',
  'fuel-economy',
  'pressure',
  'power',
  'force',
  'torque',
  'flow',
];

const unitPairSchema = v.object({ fromUnit: unitIdSchema, toUnit: unitIdSchema });

type UnitPair = v.InferOutput<typeof unitPairSchema>;

/** The current pair, and the pair that each other category had when the user left it. */
type UnitSelection = UnitPair & { previousPairs: UnitPair[] };

export const UNIT_CONVERTER_FORM = defineToolForm({
  toolId: 'unit-converter',
  schema: v.pipe(
    v.object({
      ...unitConversionSchema.entries,
      previousPairs: v.pipe(v.array(unitPairSchema), v.maxLength(UNIT_CATEGORY_IDS.length)),
    }),
    v.transform(({ value, fromUnit, toUnit }) => ({ value, fromUnit, toUnit })),
    unitConversionSchema,
  ),
  getDefaults: ({ measurementSystem }) => ({
    value: '1',
    ...getDefaultPair('length', measurementSystem),
    previousPairs: [],
  }),
});

function getDefaultPair(categoryId: UnitCategoryId, sourceSystem: MeasurementSystem): UnitPair {
  const [fromUnit, toUnit] = UNIT_CATEGORIES[categoryId].defaultUnitIds;
  const isReversed = sourceSystem === 'metric' && IMPERIAL_TO_METRIC_CATEGORY_IDS.includes(categoryId);
  return isReversed ? { fromUnit: toUnit, toUnit: fromUnit } : { fromUnit, toUnit };
}

export function selectCategory(
  { fromUnit, toUnit, previousPairs }: UnitSelection,
  categoryId: UnitCategoryId,
  sourceSystem: MeasurementSystem,
): UnitSelection {
  const pairs = [{ fromUnit, toUnit }, ...previousPairs];
  const isInCategory = (pair: UnitPair): boolean => getCategoryId(pair.fromUnit) === categoryId;
  return {
    ...(pairs.find(isInCategory) ?? getDefaultPair(categoryId, sourceSystem)),
    previousPairs: pairs.filter((pair) => !isInCategory(pair)),
  };
}

/** Moves to the unit's category, where the default target is metric. Choosing the target unit swaps the two. */
export function selectSourceUnit(selection: UnitSelection, unitId: string): UnitSelection {
  const { fromUnit, toUnit, previousPairs } = selectCategory(selection, getCategoryId(unitId), 'imperial');
  return { fromUnit: unitId, toUnit: toUnit === unitId ? fromUnit : toUnit, previousPairs };
}

/** Choosing the source unit swaps the two. */
export function selectTargetUnit({ fromUnit, toUnit }: UnitPair, unitId: string): UnitPair {
  return { fromUnit: fromUnit === unitId ? toUnit : fromUnit, toUnit: unitId };
}
