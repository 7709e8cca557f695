import type { ReactNode } from 'react';
import { RouteTemplate } from '@/components/templates/RouteTemplate';
import { TemplateEditorScreen } from '@/components/templates/TemplateEditorScreen';

export default function EditTemplateRoute(): ReactNode {
  return <RouteTemplate TemplateScreen={TemplateEditorScreen} />;
}
