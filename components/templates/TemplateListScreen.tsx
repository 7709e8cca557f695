import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { contentStyles } from '@/components/ui/ScrollContent';
import { useStores } from '@/context/stores';
import type { Template } from '@/lib/templates/template';
import { createCopyName } from '@/lib/templates/template-list';
import { StarterList } from './StarterList';
import { openTemplateEditor } from './template-routes';
import { TemplateCard } from './TemplateCard';
import { TEMPLATE_LIMIT_MESSAGE, useTemplates } from './use-templates';

// In viewport heights. The default, 21, would mount every template.
const RENDER_WINDOW_SIZE = 5;

export function TemplateListScreen(): ReactNode {
  const { toasts } = useStores();
  const { templates, isFull, addTemplate, deleteTemplate } = useTemplates();
  const [menuTemplate, setMenuTemplate] = useState<Template | null>(null);
  const [templateToDelete, setTemplateToDelete] = useState<Template | null>(null);

  function openNewTemplate(): void {
    if (isFull) toasts.show(TEMPLATE_LIMIT_MESSAGE, 'error');
    else router.navigate('/templates/new');
  }

  function duplicateTemplate({ name, formula, placeholders, decimalPlaces }: Template): void {
    const copyName = createCopyName(name, templates);
    const isAdded = addTemplate({ name: copyName, formula, placeholders, decimalPlaces });
    if (isAdded) toasts.show(`Added “${copyName}”`);
  }

  return (
    <ScreenFrame>
      <ScreenHeader
        title="Templates"
        subtitle={templates.length > 0 ? 'Tap one to fill it in' : undefined}
        action={<IconButton icon="add" accessibilityLabel="New template" onPress={openNewTemplate} />}
      />
      <FlatList
        data={templates}
        renderItem={({ item }) => <TemplateCard template={item} onOpenMenu={setMenuTemplate} />}
        windowSize={RENDER_WINDOW_SIZE}
        ListEmptyComponent={
          <MessageState
            icon="documents-outline"
            title="No templates yet"
            hint="Save a formula once, then fill in the numbers whenever you need it."
          >
            <Button label="Create a template" icon="add" onPress={openNewTemplate} />
          </MessageState>
        }
        ListFooterComponent={StarterList}
        contentContainerStyle={contentStyles.column}
      />
      {menuTemplate && (
        <ActionMenu
          title={menuTemplate.name}
          actions={[
            { title: 'Edit', icon: 'create-outline', onSelect: () => openTemplateEditor(menuTemplate) },
            {
              title: 'Duplicate',
              icon: 'duplicate-outline',
              onSelect: () => duplicateTemplate(menuTemplate),
            },
            {
              title: 'Delete',
              icon: 'trash-outline',
              isDestructive: true,
              onSelect: () => setTemplateToDelete(menuTemplate),
            },
          ]}
          onClose={() => setMenuTemplate(null)}
        />
      )}
      {templateToDelete && (
        <ConfirmDialog
          title={`Delete “${templateToDelete.name}”?`}
          message="This can’t be undone. Its results stay in your history."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteTemplate(templateToDelete.id)}
          onClose={() => setTemplateToDelete(null)}
        />
      )}
    </ScreenFrame>
  );
}
