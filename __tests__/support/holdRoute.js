import { flushPromises } from './createTestRuntime';

/** Runs the requests of a FakeServer route, but delays their responses until the result is called. */
export function holdRoute(server, pattern) {
  let resolveHold;
  const hold = new Promise(resolve => (resolveHold = resolve));
  const removeRoute = server.route(pattern, async ({ callNext }) => {
    const body = await callNext();
    await hold;
    return body;
  });
  return function releaseResponses() {
    removeRoute();
    resolveHold();
    return flushPromises();
  };
}
