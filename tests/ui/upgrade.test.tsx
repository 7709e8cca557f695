import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { createFakeBilling, SLOW_RESPONSE_DELAY_MS } from '@/dev/fakes/fake-billing';
import { createSeededStorage } from '@/dev/fakes/memory-storage';
import { PREMIUM_ENTITLEMENT } from '@/dev/sample-data/entitlement';
import { createSessionRecords } from '@/dev/sample-data/sessions';
import { createTemplates } from '@/dev/sample-data/templates';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { pressControl } from '../support/press-control';
import { advanceTime, renderApp } from '../support/render-app';

const BUY = /^Buy/;
const RESTORE = /^Restore purchases/;
const CONFIRMATION = 'Premium is yours. Thank you!';
const UNAVAILABLE = 'Store unavailable, try later';

/** Starts the app with the fake store already in `mode` and `purchaseState`. */
async function launchApp({
  url = '/upgrade',
  isPremium = false,
  mode = 'ok',
  purchaseState = null,
  records = {},
} = {}) {
  const storage = createSeededStorage(isPremium ? { entitlement: PREMIUM_ENTITLEMENT, ...records } : records);
  const billing = createFakeBilling(storage);
  billing.setMode(mode);
  if (purchaseState) billing.setPurchaseState(purchaseState);
  return { ...(await renderApp({ url, services: { storage, billing } })), billing };
}

async function changePurchase(billing, state) {
  act(() => billing.setPurchaseState(state));
  await advanceTime();
}

describe('mode ok', () => {
  test("Buy shows the store's price", async () => {
    await launchApp();
    expect(screen.getByRole('button', { name: 'Buy for $4.99' })).toBeOnTheScreen();
  });

  test('a purchase survives a relaunch without the store', async () => {
    const app = await launchApp();
    await pressControl(BUY);
    app.billing.setMode('unavailable');
    await app.relaunch();
    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  });

  test('Restore unlocks a purchase from another device', async () => {
    await launchApp({ purchaseState: 'restorable' });
    await pressControl(RESTORE);
    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  });

  test('Restore says when there is nothing to restore', async () => {
    await launchApp();
    await pressControl(RESTORE);
    expect(screen.getByText('No purchase to restore')).toBeOnTheScreen();
  });
});

describe('mode slow', () => {
  test('a purchase is busy until the store answers', async () => {
    await launchApp({ mode: 'slow' });
    await pressControl(BUY);
    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
    await advanceTime(SLOW_RESPONSE_DELAY_MS);
    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  });

  test('a second tap does not start a second purchase', async () => {
    const { billing } = await launchApp({ mode: 'slow' });
    const buy = jest.spyOn(billing, 'buy');
    await pressControl(BUY);
    await pressControl('Waiting for the store…');
    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('the calculator does not wait for the launch query', async () => {
    await launchApp({ url: '/', mode: 'slow' });
    expect(screen.getByTestId('display-value')).toBeOnTheScreen();
  });
});

describe('mode unavailable', () => {
  test('the screen says so before a tap', async () => {
    await launchApp({ mode: 'unavailable' });
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  test('a failed purchase says so', async () => {
    const { billing } = await launchApp();
    billing.setMode('unavailable');
    await pressControl(BUY);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  test('Buy works once the store is back', async () => {
    const { billing } = await launchApp({ mode: 'unavailable' });
    billing.setMode('ok');
    await pressControl(BUY);
    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  });

  test('a failed Restore in Settings keeps the cached entitlement', async () => {
    await launchApp({ url: '/settings', isPremium: true, mode: 'unavailable' });
    await pressControl(RESTORE);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(screen.getByText('Everything is unlocked')).toBeOnTheScreen();
  });
});

test('mode cancelled: the offer stays', async () => {
  await launchApp({ mode: 'cancelled' });
  await pressControl(BUY);
  expect(screen.getByText('Canceled. You were not charged.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUY })).toBeEnabled();
});

test('mode pending: premium unlocks on approval', async () => {
  const { billing } = await launchApp({ mode: 'pending' });
  await pressControl(BUY);
  expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen();
  await changePurchase(billing, 'owned');
  expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
});

describe('a locked action', () => {
  test('opens the Upgrade screen, which names its feature', async () => {
    await launchApp({ url: '/' });
    await pressControl('Templates, premium');
    expect(screen.getByText('Unlock templates for your formulas')).toBeOnTheScreen();
  });

  test.each([
    ['a purchase', BUY],
    ['a restore', RESTORE],
  ])('continues after %s', async (_description, buttonName) => {
    const app = await launchApp({ url: '/', purchaseState: 'restorable' });
    await pressControl('Templates, premium');
    await pressControl(buttonName);
    expect(app.getPathname()).toBe('/templates');
  });

  test('continues from the screen that it started on', async () => {
    const app = await launchApp({ url: '/' });
    await pressControl('Templates, premium');
    await pressControl(BUY);
    await pressControl('Back');
    expect(app.getPathname()).toBe('/');
  });

  test('is dropped when the user leaves without buying', async () => {
    const app = await launchApp({ url: '/' });
    await pressControl('Templates, premium');
    await pressControl('Back');
    await pressControl('Settings');
    await pressControl(/^Upgrade to Premium/);
    await pressControl(BUY);
    await pressControl('Done');
    expect(app.getPathname()).toBe('/settings');
  });
});

test('an unknown feature in a deep link shows the general offer', async () => {
  await launchApp({ url: '/upgrade?feature=constructor' });
  expect(screen.getByText('A calculator for every job you juggle')).toBeOnTheScreen();
});

test('Restore in Settings unlocks premium', async () => {
  await launchApp({ url: '/settings', purchaseState: 'restorable' });
  await pressControl(RESTORE);
  expect(screen.getByText('Premium restored')).toBeOnTheScreen();
  expect(screen.getByText('Everything is unlocked')).toBeOnTheScreen();
});

describe('entitlement sync', () => {
  test('the launch query unlocks a purchase after a reinstall', async () => {
    await launchApp({ purchaseState: 'owned' });
    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  });

  test('a refund locks premium while the app is open', async () => {
    const { billing } = await launchApp({ url: '/settings', isPremium: true });
    await changePurchase(billing, 'revoked');
    expect(screen.getByText('Upgrade to Premium')).toBeOnTheScreen();
  });

  test('returning to the foreground queries the store', async () => {
    AppState.addEventListener.mockClear();
    const { billing } = await launchApp({ mode: 'unavailable', purchaseState: 'owned' });
    billing.setMode('ok');
    act(() => {
      for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
        if (eventName === 'change') listener('active');
      }
    });
    await advanceTime();
    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  });

  test('replaced stores stop listening to the store', async () => {
    const app = await launchApp();
    await app.relaunch();
    const getEntitlement = jest.spyOn(app.billing, 'getEntitlement');
    await changePurchase(app.billing, 'owned');
    expect(getEntitlement).toHaveBeenCalledTimes(1);
  });
});

describe('a downgrade', () => {
  const records = {
    settings: { ...DEFAULT_SETTINGS, themeId: 'forest' },
    templates: createTemplates([{ name: 'Markup', formula: '{cost}×1.2' }]),
    ...createSessionRecords([
      { name: 'Kitchen', memory: ['0', '0', '0', '0', '0', '66'] },
      { name: 'Garden' },
    ]),
  };

  test('changes no stored record but the entitlement', async () => {
    const app = await launchApp({ url: '/', isPremium: true, records });
    const { storage } = app.services;
    storage.writes.length = 0;
    await changePurchase(app.billing, 'revoked');
    await app.relaunch();
    expect(storage.writes.map(({ key }) => key)).toEqual(['entitlement']);
  });

  test('hides the sixth slot until premium returns', async () => {
    const { billing } = await launchApp({ url: '/', isPremium: true, records });
    await changePurchase(billing, 'revoked');
    expect(screen.queryByLabelText('Slot 6: 66')).toBeNull();
    await changePurchase(billing, 'owned');
    expect(screen.getByLabelText('Slot 6: 66')).toBeOnTheScreen();
  });
});
