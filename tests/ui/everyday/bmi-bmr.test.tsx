import { screen } from 'expo-router/testing-library';
import { pressControl } from '../../support/press-control';
import { enterText, GERMAN_SERVICES, getHeadline, renderTool } from './tool-driver';

const IMPERIAL_BODY = { heightFt: '5', heightIn: '10', weightLb: '180' };

test('converts the values when the units change', async () => {
  await renderTool('bmi-bmr', IMPERIAL_BODY);
  await pressControl('Metric', 'radio');

  expect(screen.getByLabelText('Height')).toHaveDisplayValue('177.8');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('81.6');
  expect(getHeadline()).toHaveTextContent('25.8');
});

test('keeps the values when the selected units are tapped again', async () => {
  await renderTool('bmi-bmr', IMPERIAL_BODY);
  await pressControl('Imperial', 'radio');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('180');
});

test('describes the gauge to screen readers', async () => {
  await renderTool('bmi-bmr', IMPERIAL_BODY);

  expect(screen.getByLabelText('BMI 25.8 on the scale: Overweight')).toBeOnTheScreen();
});

test('shows no category or gauge under age 20', async () => {
  await renderTool('bmi-bmr', IMPERIAL_BODY);
  enterText('Age', '15');

  expect(screen.getByText('Categories start at age 20.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/on the scale/)).toBeNull();
});

test('explains a fraction of a foot', async () => {
  await renderTool('bmi-bmr');
  enterText('Height, feet', '5.10');

  expect(getHeadline()).toHaveTextContent('—');
  expect(screen.getByText('Enter whole feet, and the rest as inches.')).toBeOnTheScreen();
});

test('starts in metric units in Germany', async () => {
  await renderTool('bmi-bmr', {}, GERMAN_SERVICES);
  enterText('Weight', '72,5');

  expect(getHeadline()).toHaveTextContent('25,1');
});
