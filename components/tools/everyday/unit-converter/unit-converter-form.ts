import * as v from 'valibot';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { unitConversionSchema, unitIdSchema } from '@/lib/tools/unit-converter';
import {
  getCategoryId,
  UNIT_CATEGORIES,
  UNIT_CATEGORY_IDS,
  type UnitCategoryId,
} from '@/lib/tools/units/unit-categories';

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
  getDefaults: () => ({ value: '1', ...getDefaultPair('length'), previousPairs: [] }),
});

function getDefaultPair(categoryId: UnitCategoryId): UnitPair {
  const [fromUnit, toUnit] = UNIT_CATEGORIES[categoryId].defaultUnitIds;
  return { fromUnit, toUnit };
}

export function selectCategory(
  { fromUnit, toUnit, previousPairs }: UnitSelection,
  categoryId: UnitCategoryId,
): UnitSelection {
  const pairs = [{ fromUnit, toUnit }, ...previousPairs];
  const isInCategory = (pair: UnitPair): boolean => getCategoryId(pair.fromUnit) === categoryId;
  return {
    ...(pairs.find(isInCategory) ?? getDefaultPair(categoryId)),
    previousPairs: pairs.filter((pair) => !isInCategory(pair)),
  };
}

/** Moves to the unit's category. Choosing the target unit swaps the two. */
export function selectSourceUnit(selection: UnitSelection, unitId: string): UnitSelection {
  const { fromUnit, toUnit, previousPairs } = selectCategory(selection, getCategoryId(unitId));
  return { fromUnit: unitId, toUnit: toUnit === unitId ? fromUnit : toUnit, previousPairs };
}

/** Choosing the source unit swaps the two. */
export function selectTargetUnit({ fromUnit, toUnit }: UnitPair, unitId: string): UnitPair {
  return { fromUnit: fromUnit === unitId ? toUnit : fromUnit, toUnit: unitId };
}
