/** Our own billing module, over a store in which every purchase goes through. */
import { neverEmitted, promised } from './replies';
import { disk } from '../runtime/host';

const subscriptions = promised(() =>
  disk.subscriptions.map((productId) => ({ productId }))
);

export const LissomBilling = {
  getProducts: promised((productIds: string[]) =>
    productIds.map((productId) => {
      const amount = productId.endsWith('weekly') ? 2.99 : 39.99;
      return { productId, amount, price: `£${amount}` };
    })
  ),
  purchase: promised((productId: string) => {
    disk.subscriptions.push(productId);
    return 'purchased';
  }),
  getSubscriptions: subscriptions,
  restore: subscriptions,
  onChange: neverEmitted,
};
