import type { ReactNode } from 'react';
import { TemplateEditorScreen } from '@/components/templates/TemplateEditorScreen';
import { TemplatesGate } from '@/components/templates/TemplatesGate';

export default function NewTemplateRoute(): ReactNode {
  return (
    <TemplatesGate>
      <TemplateEditorScreen />
    </TemplatesGate>
  );
}
