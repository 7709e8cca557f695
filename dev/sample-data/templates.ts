import { compileStoredFormula } from '@/lib/templates/formula';
import type { Template } from '@/lib/templates/template';

export type SampleTemplate = Partial<Template> & Pick<Template, 'name' | 'formula'>;

/** Completes `samples`. The template at index 0 has the id `template-0`, and so on. */
export function createTemplates(samples: SampleTemplate[]): Template[] {
  return samples.map((sample, index) => {
    const formula = compileStoredFormula(sample.formula);
    return {
      id: `template-${index}`,
      placeholders: formula.ok ? formula.value.placeholders : [],
      decimalPlaces: null,
      lastValues: [],
      createdAt: index,
      ...sample,
    };
  });
}
