/** By PurchaseStatus. These hold until the status changes, whoever started the verification. */
const STATUS_NOTICES = {
  pending: {
    tone: 'info',
    message:
      'Your purchase is waiting for approval or payment. Pro turns on by itself once it goes through.',
  },
  unverified: {
    tone: 'warning',
    message:
      "Your purchase is safe, but we couldn't confirm it yet. We'll keep trying, so there's no need to buy again.",
  },
  otherAccount: {
    tone: 'warning',
    message:
      'The subscription on this phone belongs to another Voice Do account. Sign in to that account to use Pro.',
  },
  sandbox: {
    tone: 'warning',
    message: "That was a test purchase, and this account isn't set up for those.",
  },
  invalid: {
    tone: 'warning',
    message:
      "The store didn't recognize your purchase. If you were charged, try Restore purchases in a few minutes.",
  },
};

/** By the result of a purchase or a restore. These only answer the press that caused them. */
const RESULT_NOTICES = {
  notFound: { tone: 'info', message: 'No subscription was found for your store account.' },
  inactive: { tone: 'info', message: 'That subscription has ended or was refunded.' },
};

/** Returns the `{ tone, message }` for an app store that did not answer. */
export function describeUnreachableStore(storeName) {
  return {
    tone: 'danger',
    message: `Can't reach ${storeName}. Check your connection and try again.`,
  };
}

/** Returns the `{ tone, message }` for an action that the app store rejected. */
export function describeStoreFailure(actionName, storeName) {
  if (actionName === 'restore') {
    return describeUnreachableStore(storeName);
  }
  return {
    tone: 'danger',
    message:
      "The purchase didn't go through. Check your connection and payment method, then try again.",
  };
}

/** Returns the `{ tone, message }` for the last action's result and the PurchaseStatus, or null. */
export function describePurchase(result, status) {
  return STATUS_NOTICES[status] ?? RESULT_NOTICES[result] ?? null;
}
