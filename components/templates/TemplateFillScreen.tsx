import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { compileStoredFormula } from '@/lib/templates/formula';
import type { Template } from '@/lib/templates/template';
import { FillFlow } from './FillFlow';
import { openTemplateEditor } from './template-routes';

// Keeps the field's message and the Next button above the keyboard.
const KEYBOARD_CLEARANCE = 140;

export function TemplateFillScreen({ template }: { template: Template }): ReactNode {
  const formula = compileStoredFormula(template.formula);
  const openEditor = (): void => openTemplateEditor(template);
  return (
    <ScreenFrame>
      <ScreenHeader
        title={template.name}
        action={<IconButton icon="create-outline" accessibilityLabel="Edit template" onPress={openEditor} />}
      />
      <ScrollContent bottomOffset={KEYBOARD_CLEARANCE}>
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
      </ScrollContent>
    </ScreenFrame>
  );
}
