import { startTestStack } from '../../dev/stack/testStack.mjs';

/** Starts one stack for the whole run. Workers inherit its addresses through the environment. */
export default async function setUpStack() {
  const { stop, ...addresses } = await startTestStack();
  process.env.TEST_STACK = JSON.stringify(addresses);
  return stop;
}
