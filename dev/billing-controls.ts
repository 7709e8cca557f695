import { isRunningInExpoGo } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { addEventListener, getLinkingURL, parse as parseUrl } from 'expo-linking';
import { Platform } from 'react-native';
import { FAKE_BILLING_MODES, FAKE_PURCHASE_STATES, type FakeBilling } from './fakes/fake-billing';

/** Applies the `billing` (mode) and `purchase` (state) query parameters of `url`. */
function applyUrlParameters(billing: FakeBilling, url: string): void {
  const { queryParams } = parseUrl(url);
  const mode = FAKE_BILLING_MODES.find((value) => value === queryParams?.billing);
  const purchaseState = FAKE_PURCHASE_STATES.find((value) => value === queryParams?.purchase);
  if (mode) billing.setMode(mode);
  if (purchaseState) billing.setPurchaseState(purchaseState);
}

function addDevMenuItems(billing: FakeBilling): void {
  const items = [
    ...FAKE_BILLING_MODES.map((mode) => ({
      name: `Billing: ${mode}`,
      callback: () => billing.setMode(mode),
    })),
    ...FAKE_PURCHASE_STATES.map((state) => ({
      name: `Purchase: ${state}`,
      callback: () => billing.setPurchaseState(state),
    })),
  ];
  void registerDevMenuItems(items.map((item) => ({ ...item, shouldCollapse: true })));
}

/** Controls the fake store through the preview's URL, deep links and a development build's dev menu. */
export function registerBillingControls(billing: FakeBilling): void {
  const initialUrl = getLinkingURL();
  if (initialUrl) applyUrlParameters(billing, initialUrl);
  if (Platform.OS === 'web') return;
  addEventListener('url', ({ url }) => applyUrlParameters(billing, url));
  if (!isRunningInExpoGo()) addDevMenuItems(billing);
}
