import { signIn } from '../../src/store/session';
import { flushPromises } from './createTestRuntime';

/** Signs app in to a FakeAccount, and waits for its first sync. */
export async function signInTo(app, { user, password }) {
  await app.dispatch(signIn({ email: user.email, password }));
  await flushPromises();
}
