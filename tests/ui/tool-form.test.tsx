import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '../support/render-app';

test('acceptance check 12: Tool persistence', async () => {
  const app = await renderApp({ url: '/tools?tool=tip' });
  fireEvent.changeText(screen.getByLabelText('Bill'), '50');
  fireEvent.press(screen.getByRole('radio', { name: '15%' }));

  await app.relaunch('/tools');

  expect(screen.getByLabelText('Bill')).toHaveDisplayValue('50');
  expect(screen.getByLabelText('Tip')).toHaveDisplayValue('15');
  expect(screen.getByTestId('result-value')).toHaveTextContent('$7.50');
});
