import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { compileStoredFormula } from '@/lib/templates/formula';
import type { Template } from '@/lib/templates/template';
import { FillFlow } from './FillFlow';
import { FormScreen } from './FormScreen';
import { openTemplateEditor } from './template-routes';

export function TemplateFillScreen({ template }: { template: Template }): ReactNode {
  const formula = compileStoredFormula(template.formula);
  const openEditor = (): void => openTemplateEditor(template);
  return (
    <FormScreen
      title={template.name}
      action={<IconButton icon="create-outline" accessibilityLabel="Edit template" onPress={openEditor} />}
    >
      {formula.ok ? (
        // An edit of the formula or its rounding restarts the steps.
        <FillFlow
          key={`${template.formula} ${template.decimalPlaces}`}
          template={template}
          formula={formula.value}
        />
      ) : (
        <MessageState
          icon="alert-circle-outline"
          title="This formula needs a fix"
          hint={formula.error.message}
        >
          <Button label="Edit formula" onPress={openEditor} />
        </MessageState>
      )}
    </FormScreen>
  );
}
