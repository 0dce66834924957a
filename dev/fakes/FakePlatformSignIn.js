import { createElement } from 'react';
import { FakeSignInButton } from './FakeSignInButton';

const PROVIDERS = { ios: 'apple', android: 'google' };

/** @implements {import('../../src/adapters/account').PlatformSignIn} */
export class FakePlatformSignIn {
  #state;
  #controlClient;

  constructor(state, controlClient) {
    this.#state = state;
    this.#controlClient = controlClient;
    this.provider = PROVIDERS[state.get().platform];
  }

  SignInButton = props => createElement(FakeSignInButton, { ...props, provider: this.provider });

  signIn = async () => {
    const { signInOutcome, isOnline, deviceAccountId } = this.#state.get();
    const outcome = isOnline ? signInOutcome : 'network';
    if (outcome === 'cancel') {
      return { status: 'cancelled' };
    }
    if (outcome !== 'succeed') {
      return { status: 'failed', reason: outcome };
    }
    const credential = await this.#controlClient.createCredential({
      provider: this.provider,
      subject: deviceAccountId,
    });
    return { status: 'success', credential };
  };

  /** signInOutcome is 'succeed', 'cancel' or the reason of a failed SignInResult. */
  setOutcome = signInOutcome => this.#state.update({ signInOutcome });
}
