import { createAppStore } from '../..';
import { createTestDevice } from '../../../../dev/testing/device';
import { purchaseSubscription, refreshEntitlement, restorePurchases } from '../billing';

const paid = {
  premium: true,
  plan: 'yearly',
  expiresAt: null,
  checkedAt: '2027-01-01T00:00:00.000Z',
};

function setUp(entitlement, controls = {}) {
  const device = createTestDevice();
  device.storeControls.write(controls);
  const { dispatch, getState } = createAppStore(device, {
    preloadedState: { entitlement },
  });
  return { device, dispatch, kept: () => getState().entitlement };
}

test.each([refreshEntitlement, restorePurchases])(
  '%p: an error, or a "no" while offline, changes nothing',
  async (ask) => {
    const { device, dispatch, kept } = setUp(paid, { store: 'fail' });
    await dispatch(ask());
    expect(kept()).toEqual(paid);

    device.storeControls.write({ store: 'succeed' });
    device.online.set(false);
    await dispatch(ask());
    expect(kept()).toEqual(paid);

    device.online.set(true);
    await dispatch(ask());
    expect(kept().premium).toBe(false);
  }
);

test('a slow "no" does not undo a purchase made meanwhile', async () => {
  const { device, dispatch, kept } = setUp(null);
  let answer;
  device.billing.getEntitlement = () => new Promise((resolve) => (answer = resolve));
  const check = dispatch(refreshEntitlement());

  await dispatch(purchaseSubscription('weekly'));
  answer({ ...paid, premium: false });
  await check;

  expect(kept()).toMatchObject({ premium: true, plan: 'weekly' });
});

test.each([
  ['cancelled', 'cancelled'],
  ['refused', 'refused'],
  ['pending', 'pending'],
  ['fail', 'unreachable'],
])('a purchase that ends in "%s" changes nothing', async (store, outcome) => {
  const { dispatch, kept } = setUp(null, { store });
  expect(await dispatch(purchaseSubscription('yearly'))).toBe(outcome);
  expect(kept()).toBeNull();
});
