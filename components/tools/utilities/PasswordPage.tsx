import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MAX_WORD_COUNT, MIN_WORD_COUNT } from '@/lib/tools/passphrase';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, SYMBOLS } from '@/lib/tools/password';
import { ChoiceField } from '../shared/ChoiceField';
import { CollapsibleSection } from '../shared/CollapsibleSection';
import { FieldFrame } from '../shared/FieldFrame';
import { PresetChips } from '../shared/PresetChips';
import { SegmentedField } from '../shared/SegmentedField';
import { SliderField } from '../shared/SliderField';
import { SwitchField } from '../shared/SwitchField';
import { ToolPage } from '../shared/ToolPage';
import { useToolForm } from '../shared/use-tool-form';
import { PASSWORD_FORM } from './password-form';
import { PasswordResult } from './PasswordResult';
import { ToggleChips } from './ToggleChips';

const MODE_OPTIONS = [
  { value: 'characters', label: 'Characters' },
  { value: 'words', label: 'Words' },
] as const;

const LENGTH_PRESETS = ['12', '16', '20', '32', '64'];

const CHARACTER_SET_OPTIONS = [
  { value: 'uppercase', label: 'ABC', accessibilityLabel: 'Uppercase letters' },
  { value: 'lowercase', label: 'abc', accessibilityLabel: 'Lowercase letters' },
  { value: 'digits', label: '123', accessibilityLabel: 'Digits' },
  { value: 'symbols', label: '#$&', accessibilityLabel: 'Symbols' },
] as const;

const SYMBOL_OPTIONS = SYMBOLS.map((symbol) => ({ value: symbol, label: symbol }));

const SEPARATOR_OPTIONS = [
  { value: '-', label: 'a-b', accessibilityLabel: 'Hyphen' },
  { value: '.', label: 'a.b', accessibilityLabel: 'Period' },
  { value: '_', label: 'a_b', accessibilityLabel: 'Underscore' },
  { value: ' ', label: 'a b', accessibilityLabel: 'Space' },
] as const;

export function PasswordPage(): ReactNode {
  const { values, inputs, fields } = useToolForm(PASSWORD_FORM);
  return (
    <ToolPage result={<PasswordResult options={inputs} />}>
      <SegmentedField label="Made of" isLabelHidden field={fields.mode} options={MODE_OPTIONS} />
      {values.mode === 'characters' ? (
        <>
          <Card>
            <SliderField
              label="Length"
              valueText={values.length}
              field={fields.length}
              min={MIN_PASSWORD_LENGTH}
              max={MAX_PASSWORD_LENGTH}
            />
            <PresetChips
              label="Common lengths"
              field={fields.length}
              presets={LENGTH_PRESETS}
              formatPreset={String}
            />
          </Card>
          <Card>
            <FieldFrame label="Include">
              <ToggleChips
                label="Include"
                field={fields.characterSetIds}
                options={CHARACTER_SET_OPTIONS}
                lastOptionMessage="Keep at least one kind of character."
              />
            </FieldFrame>
            <SwitchField
              label="Avoid look-alikes"
              note="Like zero and the letter O"
              field={fields.excludesLookAlikes}
            />
            {values.characterSetIds.includes('symbols') && (
              <CollapsibleSection title="Choose symbols" fields={[fields.symbols]}>
                <ToggleChips
                  label="Allowed symbols"
                  field={fields.symbols}
                  options={SYMBOL_OPTIONS}
                  lastOptionMessage="Keep at least one symbol, or turn symbols off."
                />
              </CollapsibleSection>
            )}
          </Card>
        </>
      ) : (
        <Card>
          <SliderField
            label="Number of words"
            valueText={values.wordCount}
            field={fields.wordCount}
            min={MIN_WORD_COUNT}
            max={MAX_WORD_COUNT}
          />
          <ChoiceField label="Between words" field={fields.separator} options={SEPARATOR_OPTIONS} />
          <SwitchField label="Capitalize words" field={fields.isCapitalized} />
        </Card>
      )}
      <AppText variant="caption" color="secondaryText">
        Passwords are made on this device and never saved. Copy yours before you leave.
      </AppText>
    </ToolPage>
  );
}
