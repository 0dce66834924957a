import { useNavigation } from '@react-navigation/native';
import { useAiAccess } from '../context/AiAccessContext';
import { useAsyncAction } from './useAsyncAction';

/**
 * Like useAsyncAction, for an action that needs consent and quota. The server can refuse what the
 * last known state allowed: then the consent sheet or the paywall opens, and the action runs again
 * if the user gets access there. No sheet opens over another screen.
 *
 * @param {import('../context/AiAccessContext').QuotaName} quotaName
 */
export function useAiAction(quotaName, action) {
  const navigation = useNavigation();
  const { requestAccess, showConsent, showPaywall } = useAiAccess();
  const sheetOpenersByErrorCode = {
    consent_required: showConsent,
    quota_reached: () => showPaywall(quotaName),
  };

  async function runAndResume(...actionArguments) {
    try {
      await action(...actionArguments);
    } catch (error) {
      const openSheet = sheetOpenersByErrorCode[error.code];
      if (!openSheet) {
        throw error;
      }
      if (navigation.isFocused() && (await openSheet())) {
        await runAndResume(...actionArguments);
      }
    }
  }

  return useAsyncAction(async (...actionArguments) => {
    if (await requestAccess(quotaName)) {
      await runAndResume(...actionArguments);
    }
  });
}
