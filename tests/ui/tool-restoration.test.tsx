import { fireEvent, screen } from 'expo-router/testing-library';
import { TOOL_IDS } from '@/constants/tool-catalog';
import { advanceTime, renderApp } from '../support/render-app';

const getTextInputs = () => screen.queryAllByDisplayValue(/.*/);

function readInputs() {
  const checkedControls = ['radio', 'switch'].flatMap((role) =>
    screen.queryAllByRole(role, { checked: true }),
  );
  return {
    texts: getTextInputs().map(({ props }) => [props.accessibilityLabel, props.value]),
    checkedLabels: checkedControls.map(({ props }) => props.accessibilityLabel),
  };
}

/** Changes the first choice and the first switch, and then every text input. */
async function changeInputs() {
  for (const role of ['radio', 'switch']) {
    const [control] = screen.queryAllByRole(role, { checked: false });
    if (control) fireEvent.press(control);
  }
  getTextInputs().forEach((input, index) => fireEvent.changeText(input, String(index + 21)));
  await advanceTime();
}

test.each(TOOL_IDS)('%s restores its inputs after a relaunch', async (toolId) => {
  const app = await renderApp({ url: `/tools?tool=${toolId}` });
  const defaultInputs = readInputs();
  await changeInputs();
  const changedInputs = readInputs();
  expect(changedInputs).not.toEqual(defaultInputs);

  await app.relaunch();

  expect(readInputs()).toEqual(changedInputs);
});
