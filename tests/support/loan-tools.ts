import { fireEvent, screen } from 'expo-router/testing-library';
import { GERMAN_LOCALE } from '@/dev/fakes/fake-services';
import { advanceTime, renderApp } from './render-app';

export const GERMAN_SERVICES = { locale: { getLocale: () => GERMAN_LOCALE } };

/** Opens a tool, or its schedule, on January 10, 2027 with `values` stored. */
export function openTool(toolId, { values = {}, services = {}, path = '/tools' } = {}) {
  jest.useFakeTimers({ now: new Date(2027, 0, 10) });
  const records = { [`tool:${toolId}`]: { toolId, values, updatedAt: 0 } };
  return renderApp({ url: `${path}?tool=${toolId}`, records, services });
}

/** Types into each field that `textByLabel` names. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime();
  }
}

export function getResult() {
  return screen.getByTestId('result-value');
}
