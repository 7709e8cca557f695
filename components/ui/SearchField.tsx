import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const MAX_QUERY_LENGTH = 100;

type Props = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: Props): ReactNode {
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search-outline" size={18} color="secondaryText" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="secondaryText"
            accessibilityLabel="Clear search"
            onPress={() => props.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -SPACE.md } });
