import type { ReactNode } from 'react';
import { ChipGroup, type ChoiceOption } from '@/components/ui/ChipGroup';
import type { Field } from '@/lib/tools/form/fields';
import { FieldFrame } from './FieldFrame';

export type ChoiceProps<Value> = {
  label: string;
  isLabelHidden?: boolean;
  field: Field<Value>;
  options: readonly ChoiceOption<NoInfer<Value>>[];
};

/** One choice among chips that wrap. */
export function ChoiceField<Value>({ label, isLabelHidden, field, options }: ChoiceProps<Value>): ReactNode {
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} error={field.error}>
      <ChipGroup accessibilityLabel={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
