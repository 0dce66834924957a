import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAiAccess } from '../../context/AiAccessContext';
import { useAdapters } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { acceptDraft, discardDrafts, generateDraft } from '../../store/drafts';
import { selectRemainingCount } from '../../store/usage';

/** Generate, Accept and Discard for the day of dayPlan, with their progress and errors. */
export function useDraftActions({ date, hours, accepted, draft, calendar }) {
  const dispatch = useDispatch();
  const { clock, haptics } = useAdapters();
  const { requestAccess, showConsent, showPaywall } = useAiAccess();
  const remainingCount = useSelector(state => selectRemainingCount(state, 'plans', clock.now()));
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);

  /** The server can refuse what the last known consent and usage allowed. */
  async function generateWithAccess(options) {
    try {
      await dispatch(generateDraft({ date, hours, ...options }));
    } catch (error) {
      if (error.code !== 'quota_reached' && error.code !== 'consent_required') {
        throw error;
      }
      if (await (error.code === 'quota_reached' ? showPaywall('plans') : showConsent())) {
        await generateWithAccess(options);
      }
    }
  }

  const generation = useAsyncAction(async options => {
    if (await requestAccess('plans')) {
      await calendar.requestPermission();
      await generateWithAccess(options);
    }
  });

  const acceptance = useAsyncAction(async ({ replace }) => {
    try {
      await dispatch(acceptDraft(draft.id, { replace }));
      haptics.playTick();
    } catch (error) {
      if (error.code !== 'accepted_plan_exists') {
        throw error;
      }
      setIsConfirmingReplace(true);
    }
  });

  function clearErrors() {
    generation.clearError();
    acceptance.clearError();
  }

  return {
    generation,
    acceptance,
    error: generation.error ?? acceptance.error,
    isConfirmingReplace,
    clearErrors,
    appendRemainingCount: label =>
      remainingCount === null ? label : `${label} · ${remainingCount} left`,

    generate({ shouldIgnoreCalendar = false } = {}) {
      clearErrors();
      generation.run({ shouldIgnoreCalendar });
    },

    accept() {
      clearErrors();
      if (accepted) {
        setIsConfirmingReplace(true);
      } else {
        acceptance.run({ replace: false });
      }
    },

    confirmReplace() {
      setIsConfirmingReplace(false);
      acceptance.run({ replace: true });
    },

    cancelReplace: () => setIsConfirmingReplace(false),

    discard() {
      clearErrors();
      dispatch(discardDrafts(date));
    },
  };
}
