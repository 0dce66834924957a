import { Emitter } from './Emitter';

const STORES = { ios: 'appStore', android: 'playStore' };

const PRODUCTS = [
  { id: 'app.voicedo.planner.pro.monthly', period: 'month', displayPrice: '$4.99', price: 4.99 },
  { id: 'app.voicedo.planner.pro.yearly', period: 'year', displayPrice: '$39.99', price: 39.99 },
];

/** @implements {import('../../src/adapters/account').Billing} */
export class FakeBilling {
  #state;
  #controlClient;
  #purchases = new Emitter();
  finishedPurchases = [];

  constructor(state, controlClient) {
    this.#state = state;
    this.#controlClient = controlClient;
  }

  subscribeToPurchases = this.#purchases.subscribe;

  getProducts = async () => {
    this.#assertReachable();
    return PRODUCTS;
  };

  purchase = async (productId, billingAccountId) => {
    this.#assertReachable();
    const order = { store: STORES[this.#state.get().platform], productId, billingAccountId };
    switch (this.#state.get().purchaseOutcome) {
      case 'cancel':
        return { status: 'cancelled' };
      case 'fail':
        throw new Error(`The store declined the purchase of ${productId}`);
      case 'pending':
        this.#state.update({ pendingOrder: order });
        return { status: 'pending' };
      default:
        return { status: 'purchased', purchase: await this.#completeOrder(order) };
    }
  };

  currentEntitlement = async () => {
    this.#assertReachable();
    return this.#state.get().ownedPurchase;
  };

  restore = this.currentEntitlement;

  finishPurchase = async purchase => {
    this.#assertReachable();
    this.finishedPurchases.push(purchase);
  };

  /** purchaseOutcome is 'succeed', 'cancel', 'fail', 'pending' or 'unreachable'. */
  setOutcome = purchaseOutcome => this.#state.update({ purchaseOutcome });

  setOwnedPurchase = ownedPurchase => this.#state.update({ ownedPurchase });

  approvePendingPurchase = async () => {
    this.#purchases.emit(await this.#completeOrder(this.#state.get().pendingOrder));
  };

  /** Drops the owned purchase and reports it, as the store does after a refund or expiry. */
  revokePurchase = () => {
    const { ownedPurchase } = this.#state.get();
    this.setOwnedPurchase(null);
    this.#purchases.emit(ownedPurchase);
  };

  #completeOrder = async order => {
    const purchase = await this.#controlClient.createPurchase(order);
    this.#state.update({ ownedPurchase: purchase, pendingOrder: null });
    return purchase;
  };

  #assertReachable = () => {
    const { purchaseOutcome, isOnline } = this.#state.get();
    if (purchaseOutcome === 'unreachable' || !isOnline) {
      throw new Error('The store is unreachable');
    }
  };
}
