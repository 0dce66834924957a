/** Resolves once selectCondition is true of the state. */
export function waitUntil(store, selectCondition) {
  return new Promise(resolve => {
    function checkCondition() {
      if (selectCondition(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = store.subscribe(checkCondition);
    checkCondition();
  });
}
