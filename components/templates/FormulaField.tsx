import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextField } from '@/components/ui/TextField';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import type { Result } from '@/lib/result';
import type { Formula } from '@/lib/templates/formula';
import type { FormulaError } from '@/lib/templates/formula-tokens';
import { insertSymbol, type Selection } from '@/lib/templates/insert-symbol';
import { FormulaKeys } from './FormulaKeys';
import { FormulaText } from './FormulaText';

const EXCERPT_CONTEXT_LENGTH = 24;

type Props = {
  text: string;
  onChangeText: (text: string) => void;
  /** The outcome of compiling `text`, or null while there is nothing to report. */
  formula: Result<Formula, FormulaError> | null;
};

export function FormulaField({ text, onChangeText, formula }: Props): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<Selection>({ start: text.length, end: text.length });
  // The selection is controlled only right after a button press: Android's caret jumps when it always is.
  const [requestedSelection, setRequestedSelection] = useState<Selection>();

  function insertAtSelection(symbol: string): void {
    const edit = insertSymbol(text, selectionRef.current, symbol);
    selectionRef.current = { start: edit.caret, end: edit.caret };
    inputRef.current?.focus();
    setRequestedSelection(selectionRef.current);
    onChangeText(edit.text);
  }

  function handleChangeText(nextText: string): void {
    setRequestedSelection(undefined);
    onChangeText(nextText);
  }

  // The messages follow the keys, so that the keys stay in place while the user types.
  return (
    <>
      <TextField
        ref={inputRef}
        label="Formula"
        placeholder="Example: {price} + {rate}%"
        value={text}
        onChangeText={handleChangeText}
        selection={requestedSelection}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setRequestedSelection(undefined);
        }}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        smartInsertDelete={false}
        style={styles.input}
      />
      <FormulaKeys onInsert={insertAtSelection} />
      {formula === null && (
        <AppText variant="caption" color="secondaryText">
          Put a name in braces for each number you want to fill in later.
        </AppText>
      )}
      {formula?.ok === false && <FormulaErrorNote text={text} error={formula.error} />}
      {formula?.ok && (
        <View style={styles.summary}>
          <SectionLabel>Reads as</SectionLabel>
          <FormulaText formula={formula.value.source} />
          <SectionLabel style={styles.placeholdersLabel}>Placeholders</SectionLabel>
          <View style={styles.placeholders}>
            {formula.value.placeholders.map((name) => (
              <Chip
                key={name}
                label={name}
                accessibilityLabel={`Insert ${name}`}
                onPress={() => insertAtSelection(`{${name}}`)}
                style={styles.placeholder}
              />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

/** Shows the error's message and the text around it, with the offending part marked. */
function FormulaErrorNote({ text, error }: { text: string; error: FormulaError }): ReactNode {
  const styles = useStyles();
  const { message, start, end } = error;
  const excerptStart = Math.max(0, start - EXCERPT_CONTEXT_LENGTH);
  const excerptEnd = end + EXCERPT_CONTEXT_LENGTH;
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <AppText variant="control" color="danger">
        {message}
      </AppText>
      {end > start && (
        <AppText>
          {excerptStart > 0 && '…'}
          <HighlightedText
            text={text.slice(excerptStart, excerptEnd)}
            ranges={[{ start: start - excerptStart, end: end - excerptStart }]}
            markStyle={styles.errorRange}
          />
          {excerptEnd < text.length && '…'}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  input: { minHeight: 72 },
  summary: { gap: 6 },
  placeholdersLabel: { marginTop: SPACE.sm },
  placeholders: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  placeholder: { maxWidth: '100%', paddingHorizontal: SPACE.lg },
  error: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.input,
    backgroundColor: palette.dangerTint,
  },
  errorRange: { color: palette.dangerTint, backgroundColor: palette.danger },
}));
