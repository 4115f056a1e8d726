import { freshNativeModules } from '../../../dev/testing/nativeModules';

const NOW = '2027-01-07T09:00:00.000Z';
const WEEKLY = 'app.lissom.premium.weekly';
const YEARLY = 'app.lissom.premium.yearly';
const FREE = { premium: false, plan: null, expiresAt: null, checkedAt: NOW };

let store, billing;
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  store = freshNativeModules().LissomBilling;
  ({ billing } = require('../billing'));
});

test("plans carry the store's own prices, weekly first", async () => {
  store.getProducts.mockResolvedValue([
    { productId: YEARLY, price: '39,99 €', amount: 39.99 },
    { productId: WEEKLY, price: '2,99 €', amount: 2.99 },
  ]);
  expect(await billing.getProducts()).toEqual([
    { planId: 'weekly', price: '2,99 €', amount: 2.99 },
    { planId: 'yearly', price: '39,99 €', amount: 39.99 },
  ]);
  expect(store.getProducts).toHaveBeenCalledWith([WEEKLY, YEARLY]);
});

test('a store that knows neither plan is an error', async () => {
  await expect(billing.getProducts()).rejects.toThrow('neither plan');
});

test.each([
  ['nothing', [], {}],
  ['another product', [{ productId: 'app.lissom.tip' }], {}],
  [
    'a plan on Play, which gives no expiry',
    [{ productId: WEEKLY }],
    { premium: true, plan: 'weekly' },
  ],
  [
    'a plan on the App Store',
    [{ productId: YEARLY, expiresAt: Date.UTC(2028, 0, 7) }],
    { premium: true, plan: 'yearly', expiresAt: '2028-01-07T00:00:00.000Z' },
  ],
  [
    'both plans',
    [{ productId: YEARLY }, { productId: WEEKLY }],
    { premium: true, plan: 'yearly' },
  ],
])('her entitlement when she holds %s', async (_name, held, expected) => {
  store.getSubscriptions.mockResolvedValue(held);
  expect(await billing.getEntitlement()).toEqual({ ...FREE, ...expected });
  expect(store.restore).not.toHaveBeenCalled();
});

test('restoring asks the store afresh', async () => {
  store.restore.mockResolvedValue([{ productId: YEARLY }]);
  expect(await billing.restore()).toEqual({ ...FREE, premium: true, plan: 'yearly' });
});

test('a cancelled sign-in restores nothing, and is no error', async () => {
  store.restore.mockResolvedValue(null);
  expect(await billing.restore()).toBeNull();
});

test("the store's news reaches a listener until it unsubscribes", () => {
  const listener = jest.fn();
  const unsubscribe = billing.onChange(listener);
  store.onChange.mock.lastCall[0]();
  expect(listener).toHaveBeenCalledTimes(1);
  unsubscribe();
  expect(store.onChange.mock.results[0].value.remove).toHaveBeenCalled();
});

test.each(['cancelled', 'pending', 'refused'])(
  'a %s purchase grants nothing',
  async (outcome) => {
    store.purchase.mockResolvedValue(outcome);
    expect(await billing.purchase('weekly')).toEqual({ outcome });
    expect(store.purchase).toHaveBeenCalledWith(WEEKLY);
  }
);

test.each([
  ['has it', async () => [{ productId: WEEKLY, expiresAt: Date.parse(NOW) }], NOW],
  ['is behind', async () => [], null],
  ['cannot be read', () => Promise.reject(new Error('store_unreachable')), null],
])("a paid purchase unlocks when the store's list %s", async (_name, list, expiresAt) => {
  store.purchase.mockResolvedValue('purchased');
  store.getSubscriptions.mockImplementation(list);
  expect(await billing.purchase('weekly')).toEqual({
    outcome: 'purchased',
    entitlement: { premium: true, plan: 'weekly', expiresAt, checkedAt: NOW },
  });
});

test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
  'without a store, %s rejects',
  async (call) => {
    Object.values(store).forEach((method) =>
      method.mockRejectedValue(new Error('No store'))
    );
    await expect(billing[call]('yearly')).rejects.toThrow('No store');
  }
);
