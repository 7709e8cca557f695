import { fireEvent, screen } from '@testing-library/react-native';
import { createSessionRecords } from '@/dev/sample-data/sessions';
import { getDisplayValue, getSlotLabels, typeKeys } from '../../support/keypad';
import { pressControl } from '../../support/press-control';
import { advanceTime, renderApp } from '../../support/render-app';

const records = createSessionRecords([{ name: 'Main', memory: ['1', '2', '3', '4', '5', '6'] }]);

test('acceptance check 5: Memory slots', async () => {
  await renderApp();
  await typeKeys('9');
  await pressControl('Memory add');
  await pressControl(/^Slot 2/, 'radio');
  await typeKeys('4');
  await pressControl('Memory add');
  await pressControl(/^Slot 1/, 'radio');
  await pressControl('Memory recall');
  expect(getDisplayValue()).toBe('9');

  fireEvent(screen.getByRole('button', { name: 'Memory clear' }), 'longPress');
  expect(screen.getByText('Clear all slots?')).toBeOnTheScreen();
  await pressControl('Clear all');
  expect(getSlotLabels()).toEqual(['Slot 1: 0', 'Slot 2: 0', 'Slot 3: 0']);
});

test('acceptance check 10: Undo/redo', async () => {
  await renderApp({ isPremium: true });
  await typeKeys('5');
  await pressControl('Memory add');
  await pressControl('Undo');
  expect(getSlotLabels()[0]).toBe('Slot 1: 0');
  await pressControl('Redo');
  expect(getSlotLabels()[0]).toBe('Slot 1: 5');
});

test('MC clears only the active slot', async () => {
  await renderApp({ records });
  await pressControl('Memory clear');
  expect(getSlotLabels()).toEqual(['Slot 1: 0', 'Slot 2: 2', 'Slot 3: 3']);
});

test('the M indicator shows only while the active slot is non-zero', async () => {
  await renderApp({ records });
  expect(screen.getByText('M')).toBeOnTheScreen();
  await pressControl('Memory clear');
  expect(screen.queryByText('M')).toBeNull();
});

test('premium shows six slots', async () => {
  await renderApp({ records, isPremium: true });
  expect(getSlotLabels()).toHaveLength(6);
});

test('a locked slot leads to Upgrade', async () => {
  const app = await renderApp();
  await pressControl(/^Memory: slot 1/);
  await pressControl(/^Slots 4 to 6/);
  expect(app.getPathname()).toBe('/upgrade');
});

test('Undo and Redo are disabled while there is no step', async () => {
  await renderApp({ isPremium: true });
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Redo' })).toBeDisabled();
});

test('a toast names what was undone', async () => {
  await renderApp({ records, isPremium: true });
  await pressControl('Memory clear');
  await pressControl('Undo');
  expect(screen.getByText('Undid clear slot')).toBeOnTheScreen();
});

test('a locked Undo runs after the purchase', async () => {
  await renderApp({ records });
  await pressControl('Memory clear');
  await pressControl('Undo, premium');
  await pressControl(/^Buy/);
  await advanceTime(3000);
  expect(getSlotLabels()[0]).toBe('Slot 1: 1');
});
