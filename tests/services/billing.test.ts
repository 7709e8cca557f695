import { PREMIUM_PRODUCT_ID } from '@/lib/premium/entitlement';
import { createBilling } from '@/services/billing';

const PURCHASE = {
  productId: PREMIUM_PRODUCT_ID,
  token: 'token-1',
  state: 'purchased',
  isAcknowledged: false,
};
const REQUEST_NAMES = ['getEntitlement', 'buy', 'restore', 'getPrice'];

/** A native module whose account holds `purchases` and whose purchase flow returns them. */
function createStoreModule(purchases = []) {
  return {
    getPrice: jest.fn(async () => '4,99 €'),
    getPurchases: jest.fn(async () => purchases),
    purchase: jest.fn(async () => ({ status: 'completed', purchases })),
    acknowledge: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => 'completed'),
    addListener: jest.fn(),
  };
}

describe.each(['getEntitlement', 'buy', 'restore'])('%s', (requestName) => {
  test('grants premium for a completed purchase', async () => {
    jest.useFakeTimers({ now: 1_000 });
    const entitlement = await createBilling(createStoreModule([PURCHASE]))[requestName]();
    expect(entitlement).toEqual({ premium: true, productId: PREMIUM_PRODUCT_ID, verifiedAt: 1_000 });
  });

  test('acknowledges a new purchase', async () => {
    const store = createStoreModule([PURCHASE]);
    await createBilling(store)[requestName]();
    expect(store.acknowledge.mock.calls).toEqual([['token-1']]);
  });

  test('grants premium when the acknowledgement fails', async () => {
    const store = createStoreModule([PURCHASE]);
    store.acknowledge.mockRejectedValue(new Error('Network error'));
    await expect(createBilling(store)[requestName]()).resolves.toMatchObject({ premium: true });
  });

  test('is unavailable when the only transaction is unverified', async () => {
    const store = createStoreModule([{ ...PURCHASE, state: 'unverified' }]);
    await expect(createBilling(store)[requestName]()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('getEntitlement', () => {
  test.each([
    ['no purchase', []],
    ['a pending purchase', [{ ...PURCHASE, state: 'pending' }]],
    ['a revoked purchase', [{ ...PURCHASE, state: 'revoked' }]],
    ['another product', [{ ...PURCHASE, productId: 'another_product' }]],
  ])('is free with %s', async (_description, purchases) => {
    const entitlement = await createBilling(createStoreModule(purchases)).getEntitlement();
    expect(entitlement.premium).toBe(false);
  });

  test('grants premium for a purchase made after a refund', async () => {
    const store = createStoreModule([{ ...PURCHASE, token: 'token-0', state: 'revoked' }, PURCHASE]);
    expect((await createBilling(store).getEntitlement()).premium).toBe(true);
  });

  test.each([
    ['an acknowledged purchase', { isAcknowledged: true }],
    ['a pending purchase', { state: 'pending' }],
    ['an unverified transaction', { state: 'unverified' }],
    ['another product', { productId: 'another_product' }],
  ])('does not acknowledge %s', async (_description, changes) => {
    const store = createStoreModule([{ ...PURCHASE, ...changes }]);
    await Promise.allSettled([createBilling(store).getEntitlement()]);
    expect(store.acknowledge).not.toHaveBeenCalled();
  });

  test('finishes a revoked transaction', async () => {
    const store = createStoreModule([{ ...PURCHASE, state: 'revoked' }]);
    await createBilling(store).getEntitlement();
    expect(store.acknowledge).toHaveBeenCalledWith('token-1');
  });

  test('does not call syncPurchases, which prompts for sign-in', async () => {
    const store = createStoreModule();
    await createBilling(store).getEntitlement();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('buy', () => {
  test.each([
    ['cancelled', { status: 'cancelled' }],
    ['pending', { status: 'pending' }],
    ['pending', { status: 'completed', purchases: [{ ...PURCHASE, state: 'pending' }] }],
    ['unavailable', { status: 'completed', purchases: [] }],
  ])('rejects with %s for the result %j', async (expectedCode, result) => {
    const store = createStoreModule();
    store.purchase.mockResolvedValue(result);
    await expect(createBilling(store).buy()).rejects.toMatchObject({ code: expectedCode });
  });

  test('queries the purchases when the product is already owned', async () => {
    const store = createStoreModule([PURCHASE]);
    store.purchase.mockResolvedValue({ status: 'already-owned' });
    expect((await createBilling(store).buy()).premium).toBe(true);
  });
});

describe('restore', () => {
  test('finds a purchase that only a sync delivers', async () => {
    const purchases = [];
    const store = createStoreModule(purchases);
    store.syncPurchases.mockImplementation(async () => {
      purchases.push(PURCHASE);
      return 'completed';
    });
    expect((await createBilling(store).restore()).premium).toBe(true);
  });

  test('resolves to a free entitlement without a purchase', async () => {
    expect((await createBilling(createStoreModule()).restore()).premium).toBe(false);
  });

  test('rejects with cancelled when the user dismisses the sign-in', async () => {
    const store = createStoreModule([PURCHASE]);
    store.syncPurchases.mockResolvedValue('cancelled');
    await expect(createBilling(store).restore()).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('rejects with pending while the payment is pending', async () => {
    const store = createStoreModule([{ ...PURCHASE, state: 'pending' }]);
    await expect(createBilling(store).restore()).rejects.toMatchObject({ code: 'pending' });
  });
});

test('getPrice resolves to the localized price of the premium product', async () => {
  const store = createStoreModule();
  expect(await createBilling(store).getPrice()).toBe('4,99 €');
  expect(store.getPrice).toHaveBeenCalledWith(PREMIUM_PRODUCT_ID);
});

test.each(REQUEST_NAMES)('%s maps a native error to unavailable', async (requestName) => {
  const store = createStoreModule();
  Object.values(store).forEach((mock) => mock.mockRejectedValue(new Error('Play returned responseCode 2')));
  await expect(createBilling(store)[requestName]()).rejects.toMatchObject({ code: 'unavailable' });
});

test.each(REQUEST_NAMES)('%s is unavailable without the native module', async (requestName) => {
  await expect(createBilling(null)[requestName]()).rejects.toMatchObject({ code: 'unavailable' });
});
