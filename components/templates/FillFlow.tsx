import { useState, type ReactNode } from 'react';
import { usePlayHaptic } from '@/context/settings';
import { useStores } from '@/context/stores';
import type { Calculation } from '@/lib/calculator/calculator-state';
import type { Result } from '@/lib/result';
import { fillFormula } from '@/lib/templates/fill';
import type { Formula } from '@/lib/templates/formula';
import type { Template } from '@/lib/templates/template';
import { FillProgress } from './FillProgress';
import { FillResult } from './FillResult';
import { FillStep } from './FillStep';
import { useTemplates } from './use-templates';

/** Asks for each placeholder in turn, then shows the result. Each value is stored when its step is left. */
export function FillFlow({ template, formula }: { template: Template; formula: Formula }): ReactNode {
  const { history } = useStores();
  const { updateTemplate } = useTemplates();
  const playHaptic = usePlayHaptic();
  const [stepIndex, setStepIndex] = useState(0);
  const [outcome, setOutcome] = useState<Result<Calculation> | null>(null);
  const { placeholders } = formula;
  const values = new Map(template.lastValues);
  const name = placeholders[stepIndex];
  const isLastStep = stepIndex === placeholders.length - 1;

  function showStep(index: number): void {
    setOutcome(null);
    setStepIndex(index);
  }

  function storeValue(value: string): void {
    updateTemplate(template.id, { placeholders }, new Map([[name, value]]));
  }

  function completeStep(value: string): void {
    storeValue(value);
    if (!isLastStep) return showStep(stepIndex + 1);
    const calculation = fillFormula(formula, new Map(values).set(name, value), template.decimalPlaces);
    setOutcome(calculation);
    if (!calculation.ok) return;
    history.addTemplateResult(calculation.value, template.name);
    playHaptic('success');
  }

  function returnToPreviousStep(value: string | null): void {
    if (value !== null) storeValue(value);
    showStep(stepIndex - 1);
  }

  if (outcome) {
    return (
      <FillResult
        outcome={outcome}
        decimalPlaces={template.decimalPlaces}
        placeholders={placeholders}
        values={values}
        onShowStep={showStep}
      />
    );
  }
  return (
    <>
      <FillProgress formula={formula} stepIndex={stepIndex} values={values} />
      <FillStep
        key={name}
        name={name}
        lastValue={values.get(name)}
        isLastStep={isLastStep}
        onNext={completeStep}
        onBack={stepIndex > 0 ? returnToPreviousStep : undefined}
      />
    </>
  );
}
