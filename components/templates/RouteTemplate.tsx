import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import type { Template } from '@/lib/templates/template';
import { TemplatesGate } from './TemplatesGate';
import { useTemplates } from './use-templates';

type Props = { TemplateScreen: ComponentType<{ template: Template }> };

/** Renders `TemplateScreen` for the template that the route's `id` parameter names. */
export function RouteTemplate({ TemplateScreen }: Props): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const template = useTemplates().templates.find((candidate) => candidate.id === id);
  return (
    <TemplatesGate>
      {template ? (
        <TemplateScreen key={template.id} template={template} />
      ) : (
        <Screen title="Templates">
          <MessageState icon="documents-outline" title="Template not found" hint="It may have been deleted.">
            <Button label="Show all templates" onPress={() => router.dismissTo('/templates')} />
          </MessageState>
        </Screen>
      )}
    </TemplatesGate>
  );
}
