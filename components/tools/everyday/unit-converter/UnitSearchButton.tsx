import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { OptionPickerDialog } from '../../shared/OptionPickerDialog';
import { getAllUnitOptions } from './unit-options';

type Props = { unitId: string; onSelect: (unitId: string) => void };

/** Opens a search of the units of every category. */
export function UnitSearchButton({ unitId, onSelect }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="search-outline"
        color="accent"
        accessibilityLabel="Search all units"
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.button}
      />
      {isOpen && (
        <OptionPickerDialog
          title="Convert from"
          options={getAllUnitOptions()}
          value={unitId}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { width: 48, height: 48 } });
