import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { PickerOption } from '@/components/tools/shared/OptionPickerDialog';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { navigateBack } from '@/components/ui/navigate-back';
import { contentStyles } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import type { Currency } from '@/constants/currencies';
import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { useSetting, useUpdateSettings } from '@/context/settings';
import { getCurrencyName, searchCurrencies } from '@/lib/settings/currency-search';
import { ListCard } from './ListCard';

function createOption({ code, name }: Currency): PickerOption<string | null> {
  return { value: code, label: name, description: code };
}

export function CurrencyPicker(): ReactNode {
  const [query, setQuery] = useState('');
  const { device } = useLocale();
  const selectedCode = useSetting('currencyCode');
  const updateSettings = useUpdateSettings();

  const matches = searchCurrencies(query).map(createOption);
  const options =
    query.trim() === ''
      ? [
          { value: null, label: 'Match device', description: getCurrencyName(device.currencyCode) },
          ...matches.filter(({ value }) => value === selectedCode),
          ...matches.filter(({ value }) => value !== selectedCode),
        ]
      : matches;

  function selectCurrency(currencyCode: string | null): void {
    updateSettings({ currencyCode });
    navigateBack();
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <View style={[contentStyles.column, styles.search]}>
        <SearchField label="Search currencies" value={query} onChangeText={setQuery} />
      </View>
      <ListCard
        role="radiogroup"
        accessibilityLabel="Currency"
        data={options}
        keyExtractor={({ label }) => label}
        renderItem={({ item: { value, label, description } }) => (
          <ListRow
            role="radio"
            aria-checked={value === selectedCode}
            title={label}
            subtitle={description}
            accessory={
              value === selectedCode ? <Icon name="checkmark-circle" size={22} color="accent" /> : null
            }
            onPress={() => selectCurrency(value)}
          />
        )}
        ListEmptyComponent={
          <MessageState
            icon="search-outline"
            title="No matching currency"
            hint="Try its name, like “euro,” or its three-letter code."
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, search: { paddingBottom: SPACE.sm } });
