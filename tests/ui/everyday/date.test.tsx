import { format } from 'date-fns/format';
import { act, screen } from 'expo-router/testing-library';
import { pressControl } from '../../support/press-control';
import { enterText, GERMAN_SERVICES, getHeadline, renderTool } from './tool-driver';

const DATES = { startDate: '2019-07-31', endDate: '2019-12-30' };

test('counts to the date that the picker reports, also after a relaunch', async () => {
  const DatePicker = jest.fn(() => null);
  const app = await renderTool('date', { ...DATES, endDate: '2019-08-01' }, { DatePicker });
  await pressControl('End date: Thursday, Aug 1, 2019');
  act(() => DatePicker.mock.lastCall[0].onChange('2019-12-30'));
  await app.relaunch();

  expect(getHeadline()).toHaveTextContent('152');
  expect(screen.getAllByText('4 months, 30 days')[0]).toBeOnTheScreen();
});

test('collapses the field when the picker closes itself', async () => {
  const DatePicker = jest.fn(() => null);
  await renderTool('date', DATES, { DatePicker });
  await pressControl(/^Start date/);
  act(() => DatePicker.mock.lastCall[0].onClose());

  expect(screen.getByRole('button', { name: /^Start date/ })).toBeCollapsed();
});

test('counts reversed dates', async () => {
  await renderTool('date', { startDate: DATES.endDate, endDate: DATES.startDate });

  expect(screen.getByText('Days, counting back')).toBeOnTheScreen();
  expect(getHeadline()).toHaveTextContent('152');
});

test('includes the end date', async () => {
  await renderTool('date', DATES);
  await pressControl(/^Include end date/, 'switch');

  expect(getHeadline()).toHaveTextContent('153');
  expect(screen.getByLabelText('Business days: 109')).toBeOnTheScreen();
});

test('sets a date to today', async () => {
  await renderTool('date', DATES);
  jest.setSystemTime(new Date(2019, 7, 10, 23, 59));
  await pressControl('Set end date to today');

  expect(getHeadline()).toHaveTextContent('10');
});

test('subtracts from a date and copies the result', async () => {
  const { services } = await renderTool('date', { startDate: '2008-03-31', days: '', months: '1' });
  await pressControl('Add or subtract', 'radio');
  await pressControl('Subtract', 'radio');
  await pressControl('Copy result');

  expect(services.clipboard.text).toBe('Feb 29, 2008');
});

test('explains a result outside the supported years', async () => {
  await renderTool('date', { ...DATES, mode: 'offset' });
  enterText('Years', '1000');

  expect(getHeadline()).toHaveTextContent('—');
  expect(screen.getByText(/outside the years 1600 to 2999/)).toBeOnTheScreen();
});

test('falls back to today for a stored date that does not exist', async () => {
  await renderTool('date', { ...DATES, startDate: '2019-02-30' });

  expect(screen.getByLabelText(`Start date: ${format(new Date(), 'EEEE, MMM d, y')}`)).toBeOnTheScreen();
});

test('reads a German thousand as days', async () => {
  await renderTool('date', { mode: 'offset', startDate: '2000-01-01' }, GERMAN_SERVICES);
  enterText('Days', '1.000');

  expect(getHeadline()).toHaveTextContent('Sep 27, 2002');
});
