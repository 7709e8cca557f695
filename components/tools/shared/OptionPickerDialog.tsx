import { Portal } from '@gorhom/portal';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DialogPanel, dialogStyles } from '@/components/ui/Dialog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow, MIN_ROW_HEIGHT } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { PaletteContext, usePalette } from '@/context/palette';
import { rankByQuery } from '@/lib/text-search';

const MIN_SEARCHABLE_OPTION_COUNT = 12;
const MAX_VISIBLE_OPTION_COUNT = 40;

export type PickerOption<Value> = {
  value: Value;
  label: string;
  /** Replaces `label` on the button of a PickerField. */
  shortLabel?: string;
  description?: string;
  icon?: IconName;
  /** Search terms besides the texts above. */
  synonyms?: readonly string[];
};

type Props<Value> = {
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  /** Runs after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
};

/** A single choice from a list. A long list has a search field. */
export function OptionPickerDialog<Value>(props: Props<Value>): ReactNode {
  const palette = usePalette();
  return (
    <Portal>
      <PaletteContext value={palette}>
        <OptionPickerPanel {...props} />
      </PaletteContext>
    </Portal>
  );
}

function OptionPickerPanel<Value>({ title, options, value, onSelect, onClose }: Props<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const matches = rankByQuery(options, query, (option) => [
    option.label,
    option.shortLabel,
    option.description,
    ...(option.synonyms ?? []),
  ]);
  // The rows below the window follow in an interruptible render, so that opening and typing do not wait for them.
  const isSettled = useDeferredValue(query, null) === query;
  const windowRowCount = Math.ceil(useWindowDimensions().height / MIN_ROW_HEIGHT);
  const rowCount = Math.min(MAX_VISIBLE_OPTION_COUNT, isSettled ? Infinity : windowRowCount);
  return (
    <DialogPanel
      title={title}
      placement="bottom"
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} style={dialogStyles.button} />}
    >
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label="Search" value={query} onChangeText={setQuery} />
      )}
      <View role="radiogroup" accessibilityLabel={title} style={dialogStyles.rows}>
        {matches.slice(0, rowCount).map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            accessory={
              option.value === value ? <Icon name="checkmark-circle" size={22} color="accent" /> : null
            }
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
      {matches.length === 0 && <AppText color="secondaryText">Nothing matches. Try another word.</AppText>}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <AppText color="secondaryText">
          Search to see {matches.length - MAX_VISIBLE_OPTION_COUNT} more.
        </AppText>
      )}
    </DialogPanel>
  );
}
