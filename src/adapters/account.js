/**
 * Interfaces of the sign-in and billing adapters.
 *
 * @typedef {object} PlatformCredential
 * @property {'apple' | 'google'} provider
 * @property {string} identityToken
 * @property {string} [nonce] Apple only: the raw value whose SHA-256 is in identityToken.
 * @property {string} [authorizationCode] Apple only.
 *
 * @typedef {{ status: 'success', credential: PlatformCredential }
 *   | { status: 'cancelled' }
 *   | { status: 'failed', reason: 'deviceAccount' | 'network' | 'playServices' | 'configuration' }} SignInResult
 *
 * @typedef {object} PlatformSignIn
 * @property {'apple' | 'google' | null} provider null when this build has no provider configured.
 * @property {import('react').ComponentType<{ onPress: () => void, isDark: boolean }>} SignInButton The provider's own button.
 * @property {() => Promise<SignInResult>} signIn
 *
 * @typedef {object} Product
 * @property {string} id app.voicedo.planner.pro.monthly or app.voicedo.planner.pro.yearly.
 * @property {'month' | 'year'} period
 * @property {string} displayPrice Formatted by the store.
 * @property {number} price In currency units.
 *
 * @typedef {object} Purchase The body of POST /billing/verify.
 * @property {'appStore' | 'playStore'} store
 * @property {string} purchaseToken The App Store transaction id or the Play purchase token.
 * @property {'production' | 'sandbox'} [environment] App Store only.
 * @property {string} [signedTransaction] App Store only: the JWS, which proves that the device holds the purchase.
 *
 * @typedef {{ status: 'purchased', purchase: Purchase } | { status: 'cancelled' | 'pending' }} PurchaseResult
 *
 * @typedef {object} Billing Each method rejects when the store fails or is unreachable.
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: string, billingAccountId: string) => Promise<PurchaseResult>} purchase
 * @property {() => Promise<Purchase | null>} restore May ask for the store password.
 * @property {() => Promise<Purchase | null>} currentEntitlement Never prompts.
 * @property {(purchase: Purchase) => Promise<void>} finishPurchase Finishes or acknowledges a purchase that the server verified.
 * @property {(listener: (purchase: Purchase) => void) => import('./device').Unsubscribe} subscribeToPurchases Purchases completed outside purchase().
 */
