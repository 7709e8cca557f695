import { MAX_TEMPLATE_NAME_LENGTH } from '@/constants/limits';
import type { Bindings } from '@/lib/expression/evaluate';
import type { Template } from './template';

/** What the editor sets. */
export type TemplateFields = Pick<Template, 'name' | 'formula' | 'placeholders' | 'decimalPlaces'>;

/** Returns a sentence for users, or null when the trimmed `name` is valid. */
export function getNameError(name: string): string | null {
  if (name === '') return 'Enter a name.';
  return name.length > MAX_TEMPLATE_NAME_LENGTH
    ? `A name can have up to ${MAX_TEMPLATE_NAME_LENGTH} characters.`
    : null;
}

/** Returns `Tax copy`, then `Tax copy 2` and so on, shortening `name` to stay within the limit. */
export function createCopyName(name: string, templates: Template[]): string {
  const baseName = name.replace(/ copy(?: \d+)?$/, '');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    // The slice may end in the first half of a surrogate pair.
    const prefix = baseName
      .slice(0, MAX_TEMPLATE_NAME_LENGTH - suffix.length)
      .replace(/[\uD800-\uDBFF]$/, '');
    const copyName = prefix.trimEnd() + suffix;
    if (templates.every((template) => template.name !== copyName)) return copyName;
  }
}

/** Applies `fields` and `values`. Last-used values are kept only for the resulting placeholders. */
export function reviseTemplate(
  template: Template,
  fields: Partial<TemplateFields>,
  values: Bindings = new Map(),
): Template {
  const revised = { ...template, ...fields };
  const lastValues = [...new Map([...template.lastValues, ...values])];
  return { ...revised, lastValues: lastValues.filter(([name]) => revised.placeholders.includes(name)) };
}
