import { createContext, useContext } from 'react';

/**
 * Each function resolves, after its sheet has closed, to whether the user may go on.
 *
 * @typedef {'captures' | 'plans' | 'research'} QuotaName
 * @typedef {object} AiAccess
 * @property {(quotaName: QuotaName) => Promise<boolean>} requestAccess Shows the consent sheet and the paywall only if the last known state requires them.
 * @property {() => Promise<boolean>} showConsent
 * @property {(quotaName?: QuotaName) => Promise<boolean>} showPaywall quotaName is the limit that was reached, if any.
 */

export const AiAccessContext = createContext(null);

/** @returns {AiAccess} */
export function useAiAccess() {
  return useContext(AiAccessContext);
}
