import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { pressControl } from '../support/press-control';
import { advanceTime, renderApp } from '../support/render-app';

const SETTLE_DURATION_MS = 1000;
const records = { 'tool-preferences': { lastToolId: 'discount', favoriteToolIds: [] } };

const getPageIds = (options = {}) =>
  screen.getAllByTestId(/^tool-page-/, options).map((page) => page.props.testID.replace('tool-page-', ''));
const getMountedPageIds = () => getPageIds({ includeHiddenElements: true });

describe('the carousel', () => {
  test.each([
    ['/tools', 'discount'],
    ['/tools?tool=fuel', 'fuel'],
    ['/tools?tool=unknown', 'discount'],
  ])('opens %s at %s', async (url, toolId) => {
    await renderApp({ url, records });
    expect(getPageIds()).toEqual([toolId]);
  });

  test('mounts the neighbors after the visible page', async () => {
    await renderApp({ url: '/tools', records });
    expect(getMountedPageIds()).toEqual(['discount']);
    await advanceTime(SETTLE_DURATION_MS);
    expect(getMountedPageIds()).toEqual(['tip', 'discount', 'fuel']);
  });

  test('hides the neighbors from screen readers', async () => {
    await renderApp({ url: '/tools', records });
    await advanceTime(SETTLE_DURATION_MS);
    expect(getPageIds()).toEqual(['discount']);
  });

  test('unmounts a page that is no longer a neighbor', async () => {
    await renderApp({ url: '/tools', records });
    await advanceTime(SETTLE_DURATION_MS);
    await pressControl('Next tool: Fuel cost');
    await advanceTime(SETTLE_DURATION_MS);
    expect(getMountedPageIds()).toEqual(['discount', 'fuel', 'unit-price']);
  });

  test('reopens at the tool that was shown last', async () => {
    const app = await renderApp({ url: '/tools?tool=fuel' });
    await pressControl('Previous tool: Discount');
    await app.relaunch('/tools');
    expect(getPageIds()).toEqual(['discount']);
  });

  test('follows the same link a second time', async () => {
    await renderApp({ url: '/tools?tool=fuel' });
    await pressControl('Previous tool: Discount');
    act(() => router.navigate('/tools?tool=fuel'));
    await advanceTime();
    expect(getPageIds()).toEqual(['fuel']);
  });
});

describe('the grid', () => {
  test('opens a tool in the carousel that it came from', async () => {
    const app = await renderApp({ records });
    await pressControl('Tools');
    await pressControl('All tools');
    await pressControl('Unit price');
    expect(getPageIds()).toEqual(['unit-price']);

    await pressControl('Back');
    expect(app.getPathname()).toBe('/');
  });

  test('finds a tool by a synonym', async () => {
    await renderApp({ url: '/tools/all' });
    fireEvent.changeText(screen.getByLabelText('Search 18 tools'), 'salary');
    expect(screen.getAllByRole('checkbox').map((star) => star.props.accessibilityLabel)).toEqual([
      'Favorite: Paycheck',
    ]);
  });

  test('offers a way out of a search without a match', async () => {
    await renderApp({ url: '/tools/all' });
    fireEvent.changeText(screen.getByLabelText('Search 18 tools'), 'tides');
    await pressControl('Show all tools');
    expect(screen.getAllByRole('checkbox')).toHaveLength(18);
  });

  test('lists a favorite first, also after a relaunch', async () => {
    const app = await renderApp({ url: '/tools/all' });
    await pressControl('Favorite: Tip', 'checkbox');
    await app.relaunch();
    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Favorite: Tip');
  });
});
