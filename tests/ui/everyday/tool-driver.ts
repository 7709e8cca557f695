import { fireEvent, screen } from 'expo-router/testing-library';
import { GERMAN_LOCALE } from '@/dev/fakes/fake-services';
import { createToolRecords } from '@/dev/sample-data/tools';
import { renderApp } from '../../support/render-app';

export const GERMAN_SERVICES = { locale: { getLocale: () => GERMAN_LOCALE } };

export function renderTool(toolId, values = {}, services = {}) {
  return renderApp({ url: `/tools?tool=${toolId}`, records: createToolRecords(toolId, values), services });
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function getHeadline() {
  return screen.getByTestId('result-value');
}
