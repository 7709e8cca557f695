import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/navigate-back';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/context/locale';
import { useStores } from '@/context/stores';
import { compileFormula, formatStoredFormula } from '@/lib/templates/formula';
import type { Template } from '@/lib/templates/template';
import { getNameError } from '@/lib/templates/template-list';
import { FormScreen } from './FormScreen';
import { FormulaField } from './FormulaField';
import { RoundingCard } from './RoundingCard';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useTemplates } from './use-templates';

/** Edits `template`, or creates one when it is absent. */
export function TemplateEditorScreen({ template }: { template?: Template }): ReactNode {
  const { numberFormat } = useLocale();
  const { toasts } = useStores();
  const { addTemplate, updateTemplate } = useTemplates();

  const initialName = template?.name ?? '';
  const initialFormulaText = formatStoredFormula(template?.formula ?? '', numberFormat);
  const initialDecimalPlaces = template?.decimalPlaces ?? null;
  const [name, setName] = useState(initialName);
  const [formulaText, setFormulaText] = useState(initialFormulaText);
  const [decimalPlaces, setDecimalPlaces] = useState(initialDecimalPlaces);
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saved'>('editing');

  const nameError = getNameError(name.trim());
  const formula = compileFormula(formulaText, numberFormat);
  const hasChanges =
    name !== initialName || formulaText !== initialFormulaText || decimalPlaces !== initialDecimalPlaces;

  // Leaves one render after the save, when the guard is off.
  useEffect(() => {
    if (status === 'saved') navigateBack();
  }, [status]);

  function saveTemplate(): void {
    if (status === 'saved') return;
    if (nameError !== null) return rejectSave(nameError);
    if (!formula.ok) return rejectSave(formula.error.message);
    const { source, placeholders } = formula.value;
    const fields = { name: name.trim(), formula: source, placeholders, decimalPlaces };
    if (template) updateTemplate(template.id, fields);
    else if (!addTemplate(fields)) return;
    setStatus('saved');
  }

  /** The invalid field may be scrolled out of view, so a toast repeats its message. */
  function rejectSave(message: string): void {
    setStatus('rejected');
    toasts.show(`Not saved. ${message}`, 'error');
  }

  return (
    <FormScreen
      title={template ? 'Edit template' : 'New template'}
      action={<IconButton icon="checkmark" color="accent" accessibilityLabel="Save" onPress={saveTemplate} />}
    >
      <Card>
        <TextField
          label="Name"
          placeholder="Example: Sales tax"
          value={name}
          onChangeText={setName}
          returnKeyType="done"
          error={name !== '' || status === 'rejected' ? nameError : null}
        />
        <FormulaField
          text={formulaText}
          onChangeText={setFormulaText}
          formula={formulaText !== '' || status === 'rejected' ? formula : null}
        />
      </Card>
      <RoundingCard decimalPlaces={decimalPlaces} onChange={setDecimalPlaces} />
      <Button label="Save template" onPress={saveTemplate} />
      <UnsavedChangesGuard isEnabled={hasChanges && status !== 'saved'} />
    </FormScreen>
  );
}
