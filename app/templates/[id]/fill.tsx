import type { ReactNode } from 'react';
import { RouteTemplate } from '@/components/templates/RouteTemplate';
import { TemplateFillScreen } from '@/components/templates/TemplateFillScreen';

export default function FillTemplateRoute(): ReactNode {
  return <RouteTemplate TemplateScreen={TemplateFillScreen} />;
}
