import { router } from 'expo-router';
import type { Template } from '@/lib/templates/template';

export function openTemplateEditor({ id }: Template): void {
  router.navigate({ pathname: '/templates/[id]/edit', params: { id } });
}

export function openTemplateFill({ id }: Template): void {
  router.navigate({ pathname: '/templates/[id]/fill', params: { id } });
}
