import type { ReactNode } from 'react';
import { TemplateListScreen } from '@/components/templates/TemplateListScreen';
import { TemplatesGate } from '@/components/templates/TemplatesGate';

export default function TemplatesRoute(): ReactNode {
  return (
    <TemplatesGate>
      <TemplateListScreen />
    </TemplatesGate>
  );
}
