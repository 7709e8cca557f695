import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import type { Field } from '@/lib/tools/form/fields';
import { FieldFrame } from './FieldFrame';
import { OptionPickerDialog, type PickerOption } from './OptionPickerDialog';

type Props<Value> = {
  label: string;
  /** Replaces `label` for screen readers and in the dialog, when several fields have the same label. */
  accessibilityLabel?: string;
  isLabelHidden?: boolean;
  field: Field<Value>;
  options: readonly PickerOption<NoInfer<Value>>[];
};

/** A button that shows the selected option and opens the list of options. */
export function PickerField<Value>({
  label,
  accessibilityLabel,
  isLabelHidden,
  field,
  options,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const title = accessibilityLabel ?? label;
  const selectedOption = options.find((option) => option.value === field.value);
  const selectedLabel = selectedOption?.label ?? 'Choose';
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} error={field.error}>
      <Touchable
        accessibilityLabel={`${title}: ${selectedLabel}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.button}
      >
        <AppText variant="strong" style={styles.value}>
          {selectedOption?.shortLabel ?? selectedLabel}
        </AppText>
        <Icon name="chevron-down" size={16} color="secondaryText" />
      </Touchable>
      {isOpen && (
        <OptionPickerDialog
          title={title}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.inset,
  },
  value: { flex: 1 },
}));
