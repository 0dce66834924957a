import { billing } from '../../src/native/billing';
import { emitNativeEvent, mockNativeModule } from './support/nativeModules';

const MONTHLY_ID = 'app.voicedo.planner.pro.monthly';
const YEARLY_ID = 'app.voicedo.planner.pro.yearly';
const purchase = { store: 'playStore', purchaseToken: 'token-1' };

test('products get their period', async () => {
  mockNativeModule('VoiceDoBilling', {
    getProducts: async () => [{ id: MONTHLY_ID }, { id: YEARLY_ID }],
  });

  expect(await billing.getProducts()).toEqual([
    { id: MONTHLY_ID, period: 'month' },
    { id: YEARLY_ID, period: 'year' },
  ]);
});

test('a store with no products is an error', async () => {
  mockNativeModule('VoiceDoBilling', { getProducts: async () => [] });

  await expect(billing.getProducts()).rejects.toThrow(MONTHLY_ID);
});

test.each([
  ['paid', [purchase], { status: 'purchased', purchase }],
  ['unpaid', [], { status: 'pending' }],
])(
  'buying a subscription that is already owned and %s reports its state',
  async (_state, purchases, expectedResult) => {
    mockNativeModule('VoiceDoBilling', {
      listPurchases: async () => purchases,
      purchaseProduct: async () => ({ status: 'owned' }),
    });

    expect(await billing.purchase(MONTHLY_ID, 'account-1')).toEqual(expectedResult);
  },
);

test('restore gives null when nothing was bought', async () => {
  mockNativeModule('VoiceDoBilling', { restorePurchases: async () => [] });

  expect(await billing.restore()).toBeNull();
});

test('a purchase that completes later reaches subscribers', async () => {
  mockNativeModule('VoiceDoBilling');
  const listener = jest.fn();
  billing.subscribeToPurchases(listener);

  await emitNativeEvent('VoiceDoPurchaseUpdated', purchase);

  expect(listener).toHaveBeenCalledWith(purchase);
});
