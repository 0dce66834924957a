import CreditCard from 'lucide-react-native/icons/credit-card';
import { controlClient } from '../controlClient';
import { Section, Select } from './controls';

const PURCHASE_OUTCOMES = {
  succeed: 'Succeeds',
  cancel: 'Is cancelled',
  fail: 'Fails',
  pending: 'Awaits approval',
  unreachable: 'Store unreachable',
};

const SIGN_IN_OUTCOMES = {
  succeed: 'Succeeds',
  cancel: 'Is cancelled',
  deviceAccount: 'No device account',
  network: 'Network error',
  playServices: 'No Play services',
  configuration: 'Misconfigured',
};

export function StoreSection({ adapters: { billing, platformSignIn }, state }) {
  async function endSubscription(action) {
    await controlClient.endPurchase(state.ownedPurchase, action);
    billing.revokePurchase();
  }

  return (
    <Section
      title="Store and sign-in"
      icon={CreditCard}
      hint="Nothing is charged or sent to Apple or Google."
    >
      <Select
        label="Platform sign-in"
        options={SIGN_IN_OUTCOMES}
        value={state.signInOutcome}
        onChange={platformSignIn.setOutcome}
      />
      <Select
        label="A purchase"
        options={PURCHASE_OUTCOMES}
        value={state.purchaseOutcome}
        onChange={billing.setOutcome}
      />
      <div className="inline">
        <button disabled={!state.pendingOrder} onClick={billing.approvePendingPurchase}>
          Approve
        </button>
        <button disabled={!state.ownedPurchase} onClick={() => endSubscription('expire')}>
          Expire
        </button>
        <button disabled={!state.ownedPurchase} onClick={() => endSubscription('refund')}>
          Refund
        </button>
      </div>
    </Section>
  );
}
