import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useAiAccess } from '../../context/AiAccessContext';
import { researchTask } from '../../store/research';

/** Returns a function that researches the task, resuming after the consent sheet or the paywall. */
export function useStartResearch(taskId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { requestAccess, showConsent, showPaywall } = useAiAccess();
  const sheetsByErrorCode = {
    consent_required: showConsent,
    quota_reached: () => showPaywall('research'),
  };

  return async function startResearch() {
    let isAllowed = await requestAccess('research');
    while (isAllowed) {
      const showSheet = sheetsByErrorCode[await dispatch(researchTask(taskId))];
      isAllowed = showSheet && navigation.isFocused() && (await showSheet());
    }
  };
}
