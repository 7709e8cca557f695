import { createFakeServices } from '@/dev/fakes/fake-services';
import { createSeededStorage } from '@/dev/fakes/memory-storage';
import { PREMIUM_ENTITLEMENT } from '@/dev/sample-data/entitlement';
import { FREE_ENTITLEMENT } from '@/lib/premium/entitlement';
import { BillingError } from '@/services/billing';
import { loadAppStores } from '@/stores/app-stores';

async function launchPremiumStore(cachedEntitlement) {
  const storage = createSeededStorage({ entitlement: cachedEntitlement });
  const services = createFakeServices({ storage });
  const { premium, entitlement, repository } = await loadAppStores(services);
  return {
    premium,
    repository,
    storage,
    billing: services.billing,
    isPremium: () => entitlement.getState().data.premium,
  };
}

test('a refund removes premium at the next refresh', async () => {
  const { premium, billing, isPremium } = await launchPremiumStore(PREMIUM_ENTITLEMENT);
  billing.setPurchaseState('revoked');
  await premium.refreshEntitlement();
  expect(isPremium()).toBe(false);
});

test('a refresh keeps the cached entitlement while the store is unavailable', async () => {
  const { premium, billing, isPremium } = await launchPremiumStore(PREMIUM_ENTITLEMENT);
  billing.setPurchaseState('revoked');
  billing.setMode('unavailable');
  await premium.refreshEntitlement();
  expect(isPremium()).toBe(true);
});

describe('with an offline store whose cache is empty', () => {
  async function launchOffline() {
    const context = await launchPremiumStore(PREMIUM_ENTITLEMENT);
    context.billing.setPurchaseState('restorable');
    jest.spyOn(context.billing, 'restore').mockResolvedValue(FREE_ENTITLEMENT);
    jest.spyOn(context.billing, 'getPrice').mockRejectedValue(new BillingError('unavailable'));
    return context;
  }

  test('a refresh keeps premium', async () => {
    const { premium, isPremium } = await launchOffline();
    await premium.refreshEntitlement();
    expect(isPremium()).toBe(true);
  });

  test('a restore is unavailable', async () => {
    const { premium } = await launchOffline();
    expect(await premium.sendRequest('restore')).toBe('unavailable');
  });
});

test('a refresh does not ask for the price on behalf of a free user', async () => {
  const { premium, billing } = await launchPremiumStore(FREE_ENTITLEMENT);
  const getPrice = jest.spyOn(billing, 'getPrice');
  await premium.refreshEntitlement();
  expect(getPrice).not.toHaveBeenCalled();
});

test('a refresh that confirms the cached entitlement does not rewrite it', async () => {
  const { premium, repository, storage } = await launchPremiumStore(PREMIUM_ENTITLEMENT);
  await premium.refreshEntitlement();
  await repository.flush();
  expect(storage.writes.map(({ key }) => key)).not.toContain('entitlement');
});

test('a query that started before a purchase cannot undo it', async () => {
  const { premium, billing, isPremium } = await launchPremiumStore(FREE_ENTITLEMENT);
  let resolveQuery;
  jest.spyOn(billing, 'getEntitlement').mockReturnValue(new Promise((resolve) => (resolveQuery = resolve)));
  const refresh = premium.refreshEntitlement();
  await premium.sendRequest('buy');
  resolveQuery(FREE_ENTITLEMENT);
  await refresh;
  expect(isPremium()).toBe(true);
});

test('a request is ignored while another is active', async () => {
  const { premium } = await launchPremiumStore(FREE_ENTITLEMENT);
  const outcomes = await Promise.all([premium.sendRequest('buy'), premium.sendRequest('restore')]);
  expect(outcomes).toEqual(['purchased', null]);
});

test('a cancelled retry leaves a purchase awaiting approval', async () => {
  const { premium, billing } = await launchPremiumStore(FREE_ENTITLEMENT);
  billing.setMode('pending');
  await premium.sendRequest('buy');
  billing.setMode('cancelled');
  await premium.sendRequest('buy');
  expect(premium.getState().isAwaitingApproval).toBe(true);
});

test('the pending action runs once', async () => {
  const { premium } = await launchPremiumStore(PREMIUM_ENTITLEMENT);
  const pendingAction = jest.fn();
  premium.setState({ pendingAction });
  premium.settlePendingAction();
  premium.settlePendingAction();
  expect(pendingAction).toHaveBeenCalledTimes(1);
});
