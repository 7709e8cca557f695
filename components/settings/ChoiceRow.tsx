import { useState, type ReactNode } from 'react';
import { OptionPickerDialog, type PickerOption } from '@/components/tools/shared/OptionPickerDialog';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

type Props<Value> = {
  icon: IconName;
  title: string;
  options: PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A row that shows the selected option and opens a dialog with all of them. */
export function ChoiceRow<Value>({ icon, title, options, value, onChange }: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={selectedOption?.shortLabel ?? selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPickerDialog
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
