import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { GERMAN_LOCALE } from '@/dev/fakes/fake-services';
import { createTemplates } from '@/dev/sample-data/templates';
import { MAX_TEMPLATE_COUNT } from '@/lib/templates/template';
import { pressControl } from '../support/press-control';
import { advanceTime, renderApp } from '../support/render-app';

const TAX = { name: 'Tax', formula: '{price}*(1+{rate}/100)' };
const FILL_URL = '/templates/template-0/fill';
const EDIT_URL = '/templates/template-0/edit';

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const getResult = () => screen.getByTestId('template-result');
const getListedNames = () =>
  screen
    .queryAllByLabelText(/^Fill in /)
    .map((card) => card.props.accessibilityLabel.replace('Fill in ', ''));

function renderTemplates(url, samples = [TAX], options = {}) {
  return renderApp({ url, isPremium: true, records: { templates: createTemplates(samples) }, ...options });
}

/** `textsByName` holds the text to type at each step, in order. */
async function fillSteps(textsByName) {
  for (const [name, text] of Object.entries(textsByName)) {
    typeText(name, text);
    await pressControl(/^(Next|Calculate)$/);
  }
}

async function relaunchToHistory(app) {
  await app.relaunch('/');
  await pressControl('History');
  await advanceTime(1000);
}

test('acceptance check 11: Template fill', async () => {
  const app = await renderTemplates('/');
  await pressControl('Templates');
  await pressControl('Fill in Tax');
  await fillSteps({ price: '100', rate: '8' });
  expect(getResult()).toHaveTextContent('108');

  await relaunchToHistory(app);
  expect(screen.getByLabelText(/^100 × \(1 \+ 8 ÷ 100\) = 108, Tax, /)).toBeOnTheScreen();
});

describe('access', () => {
  test.each(['/templates', '/templates/new', EDIT_URL, FILL_URL])(
    '%s is locked on the free tier and leads to Upgrade',
    async (url) => {
      const app = await renderTemplates(url, [TAX], { isPremium: false });
      expect(screen.queryByText('Tax')).toBeNull();
      await pressControl('See Premium');
      expect(app.getPathname()).toBe('/upgrade');
    },
  );

  test('a link to a deleted template leads to the list', async () => {
    await renderTemplates('/templates/deleted/fill');
    await pressControl('Show all templates');
    expect(getListedNames()).toEqual(['Tax']);
  });

  test('a stored formula that does not parse leads to the editor', async () => {
    await renderTemplates(FILL_URL, [{ name: 'Restored', formula: '{a}+' }]);
    await pressControl('Edit formula');
    expect(screen.getByLabelText('Formula')).toHaveDisplayValue('{a}+');
  });
});

describe('list', () => {
  test('a starter becomes a template that gives money', async () => {
    await renderTemplates('/templates', []);
    await pressControl(/^Sales tax/);
    await pressControl('Fill in Sales tax');
    await fillSteps({ price: '19.99', rate: '8.875' });
    expect(getResult()).toHaveTextContent('21.76');
  });

  test('Duplicate adds a copy', async () => {
    await renderTemplates('/templates');
    await pressControl('Options for Tax');
    await pressControl('Duplicate');
    expect(getListedNames()).toEqual(['Tax copy', 'Tax']);
  });

  test('Delete asks first', async () => {
    await renderTemplates('/templates');
    await pressControl('Options for Tax');
    await pressControl('Delete');
    expect(screen.getByText('Delete “Tax”?')).toBeOnTheScreen();
    await pressControl('Delete');
    expect(screen.getByText('No templates yet')).toBeOnTheScreen();
  });

  test('the limit is named instead of opening the editor', async () => {
    const app = await renderTemplates('/templates', Array(MAX_TEMPLATE_COUNT).fill(TAX));
    await pressControl('New template');
    expect(screen.getByTestId('toast')).toHaveTextContent(/up to 100 templates/);
    expect(app.getPathname()).toBe('/templates');
  });
});

describe('editor', () => {
  test('a new template is listed and survives a relaunch', async () => {
    const app = await renderTemplates('/templates');
    await pressControl('New template');
    typeText('Name', ' Half ');
    typeText('Formula', '{amount} / 2');
    await pressControl('Save template');
    expect(getListedNames()).toEqual(['Half', 'Tax']);
    await app.relaunch();
    expect(screen.getByText('{amount} ÷ 2')).toBeOnTheScreen();
  });

  test('an edit of the rounding applies to the next result', async () => {
    await renderTemplates(FILL_URL);
    await pressControl('Edit template');
    fireEvent.press(screen.getByRole('switch'));
    await pressControl('Save');
    await fillSteps({ price: '100', rate: '8' });
    expect(getResult()).toHaveTextContent('108.00');
  });

  test('an error is marked while typing', async () => {
    await renderTemplates(EDIT_URL);
    typeText('Formula', '{price} * rate');
    expect(screen.getByText('To fill in “rate” later, put it in braces: {rate}.')).toBeOnTheScreen();
    expect(screen.getByTestId('highlight')).toHaveTextContent('rate');
  });

  test('an empty template is not saved', async () => {
    const app = await renderTemplates('/templates/new');
    await pressControl('Save template');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a formula.')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/templates/new');
  });

  test('the buttons insert at the selection', async () => {
    await renderTemplates('/templates/new');
    typeText('Formula', '{side}+1');
    fireEvent(screen.getByLabelText('Formula'), 'selectionChange', {
      nativeEvent: { selection: { start: 6, end: 6 } },
    });
    await pressControl('Insert side');
    await pressControl('Percent');
    expect(screen.getByLabelText('Formula')).toHaveDisplayValue('{side}{side}%+1');
  });

  test('leaving without changes asks nothing', async () => {
    const app = await renderTemplates(EDIT_URL);
    await pressControl('Back');
    expect(app.getPathname()).toBe('/');
  });

  test('Keep editing keeps unsaved changes', async () => {
    await renderTemplates(EDIT_URL);
    typeText('Name', 'VAT');
    act(() => router.back());
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('VAT');
  });

  test('Discard leaves the template unchanged', async () => {
    await renderTemplates('/templates');
    await pressControl('Options for Tax');
    await pressControl('Edit');
    typeText('Name', 'VAT');
    await pressControl('Back');
    await pressControl('Discard');
    expect(getListedNames()).toEqual(['Tax']);
  });
});

describe('fill', () => {
  test('asks once for a repeated placeholder, whatever its name', async () => {
    await renderTemplates(FILL_URL, [{ name: 'Odd', formula: '{constructor}×{toString}+{constructor}' }]);
    expect(screen.getByLabelText('constructor')).toHaveDisplayValue('');
    await fillSteps({ constructor: '3', toString: '4' });
    expect(getResult()).toHaveTextContent('15');
  });

  test('offers the last-used values after a relaunch', async () => {
    const app = await renderTemplates(FILL_URL);
    await fillSteps({ price: '1250', rate: '8' });
    await app.relaunch();
    expect(screen.getByLabelText('price')).toHaveDisplayValue('1,250');
  });

  test('Back keeps the values of both steps', async () => {
    await renderTemplates(FILL_URL);
    await fillSteps({ price: '100' });
    typeText('rate', '8');
    await pressControl('Back one step');
    expect(screen.getByLabelText('price')).toHaveDisplayValue('100');
    await pressControl('Next');
    expect(screen.getByLabelText('rate')).toHaveDisplayValue('8');
  });

  if (Platform.OS === 'android') {
    test('the back button returns to the previous step', async () => {
      await renderTemplates(FILL_URL);
      await fillSteps({ price: '100' });
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
    });
  }

  test.each([
    ['', 'Enter a number.'],
    ['2*3', '“*” isn’t part of a number.'],
  ])('refuses %j', async (text, message) => {
    await renderTemplates(FILL_URL);
    await fillSteps({ price: text });
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  test('binds a negative number as one value', async () => {
    await renderTemplates(FILL_URL, [{ name: 'Square', formula: '{side}^2' }]);
    typeText('side', '3');
    await pressControl('Change the sign of side');
    await pressControl('Calculate');
    expect(screen.getByText('(−3)^2')).toBeOnTheScreen();
    expect(getResult()).toHaveTextContent('9');
  });

  test('reads and shows numbers in the German format', async () => {
    await renderTemplates(FILL_URL, [TAX], { services: { locale: { getLocale: () => GERMAN_LOCALE } } });
    await fillSteps({ price: '1.000', rate: '7,125' });
    expect(getResult()).toHaveTextContent('1.071,25');
  });

  test.each([
    ['division by zero', '1÷{a}', '0'],
    ['a huge exponent', '{a}^{a}^{a}', '999999999'],
  ])('%s shows Error and adds nothing to the history', async (_cause, formula, text) => {
    const app = await renderTemplates(FILL_URL, [{ name: 'Invalid', formula }]);
    await fillSteps({ a: text });
    expect(getResult()).toHaveTextContent('Error');
    await relaunchToHistory(app);
    expect(screen.getByText('No calculations yet.')).toBeOnTheScreen();
  });

  test('Fill again returns to the first step', async () => {
    await renderTemplates(FILL_URL);
    await fillSteps({ price: '100', rate: '8' });
    await pressControl('Fill again');
    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  test('a result goes to the calculator and from there into a field', async () => {
    await renderTemplates(FILL_URL);
    await fillSteps({ price: '100', rate: '8' });
    await pressControl('Send to calculator');
    expect(screen.getByTestId('display-value')).toHaveTextContent('108');
    await pressControl('Templates');
    await pressControl('Fill in Tax');
    await pressControl('Use 108 from the calculator');
    expect(screen.getByLabelText('price')).toHaveDisplayValue('108');
  });
});
