import { useServices } from '@/context/services';
import { useRecord, useStores } from '@/context/stores';
import type { Bindings } from '@/lib/expression/evaluate';
import { MAX_TEMPLATE_COUNT, TEMPLATES_RECORD, type Template } from '@/lib/templates/template';
import { reviseTemplate, type TemplateFields } from '@/lib/templates/template-list';

export const TEMPLATE_LIMIT_MESSAGE = `You can keep up to ${MAX_TEMPLATE_COUNT} templates. Delete one to add another.`;

type Templates = {
  /** Newest first. */
  templates: Template[];
  isLoaded: boolean;
  isFull: boolean;
  /** At the limit, shows a toast and returns false. */
  addTemplate: (fields: TemplateFields) => boolean;
  updateTemplate: (id: string, fields: Partial<TemplateFields>, lastValues?: Bindings) => void;
  deleteTemplate: (id: string) => void;
};

export function useTemplates(): Templates {
  const { random } = useServices();
  const { toasts } = useStores();
  const { data: templates, isLoaded, update } = useRecord(TEMPLATES_RECORD);
  const isFull = templates.length >= MAX_TEMPLATE_COUNT;

  function addTemplate(fields: TemplateFields): boolean {
    if (isFull) {
      toasts.show(TEMPLATE_LIMIT_MESSAGE, 'error');
      return false;
    }
    const template: Template = { id: random.createId(), ...fields, lastValues: [], createdAt: Date.now() };
    update((current) => [template, ...current]);
    return true;
  }

  return {
    templates,
    isLoaded,
    isFull,
    addTemplate,
    updateTemplate: (id, fields, lastValues) =>
      update((current) =>
        current.map((template) =>
          template.id === id ? reviseTemplate(template, fields, lastValues) : template,
        ),
      ),
    deleteTemplate: (id) => update((current) => current.filter((template) => template.id !== id)),
  };
}
