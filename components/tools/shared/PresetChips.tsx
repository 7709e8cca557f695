import type { ReactNode } from 'react';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { Field } from '@/lib/tools/form/fields';

type Props = {
  /** For screen readers. It must differ from the label of the number field. */
  label: string;
  field: Field;
  presets: readonly string[];
  formatPreset: (preset: string) => string;
};

/** Common values for the number field next to it, which shows the label and the error. */
export function PresetChips({ label, field, presets, formatPreset }: Props): ReactNode {
  const options = presets.map((value) => ({ value, label: formatPreset(value) }));
  return (
    <ChipGroup accessibilityLabel={label} options={options} value={field.value} onChange={field.onChange} />
  );
}
