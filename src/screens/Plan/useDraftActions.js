import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAdapters } from '../../context/RuntimeContext';
import { useShowToast } from '../../context/ToastContext';
import { useAiAction } from '../../hooks/useAiAction';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { acceptDraft, discardDrafts, generateDraft } from '../../store/drafts';
import { selectRemainingCount } from '../../store/usage';

/** Generate, Accept and Discard for the day of dayPlan, with their progress and errors. */
export function useDraftActions({ date, hours, accepted, draft, calendar }) {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const { clock, haptics } = useAdapters();
  const remainingCount = useSelector(state => selectRemainingCount(state, 'plans', clock.now()));
  const [confirmingDraftId, setConfirmingDraftId] = useState(null);
  // A request can outlast the day and plans that it was made for, and its error ends with them.
  const targetKey = `${date} ${accepted?.id} ${draft?.id}`;
  const [attemptedTargetKey, setAttemptedTargetKey] = useState(null);

  const generation = useAiAction('plans', async options => {
    await calendar.requestPermission();
    await dispatch(generateDraft({ date, hours, ...options }));
  });

  const acceptance = useAsyncAction(async ({ replace }) => {
    try {
      await dispatch(acceptDraft(draft.id, { replace }));
      haptics.playTick();
    } catch (error) {
      if (error.code === 'accepted_plan_exists') {
        setConfirmingDraftId(draft.id);
      } else if (error.code === 'plan_discarded') {
        showToast({ message: 'That draft was discarded or replaced on another device' });
      } else {
        throw error;
      }
    }
  });

  function clearErrors() {
    generation.clearError();
    acceptance.clearError();
  }

  function startAttempt(action, options) {
    clearErrors();
    setAttemptedTargetKey(targetKey);
    action.run(options);
  }

  return {
    generation,
    acceptance,
    error: attemptedTargetKey === targetKey ? generation.error ?? acceptance.error : null,
    isConfirmingReplace: draft?.id === confirmingDraftId,
    clearErrors,
    appendRemainingCount: label =>
      remainingCount === null ? label : `${label} · ${remainingCount} left`,

    generate: options => startAttempt(generation, options),

    accept() {
      if (accepted) {
        setConfirmingDraftId(draft.id);
      } else {
        startAttempt(acceptance, { replace: false });
      }
    },

    confirmReplace() {
      setConfirmingDraftId(null);
      startAttempt(acceptance, { replace: true });
    },

    cancelReplace: () => setConfirmingDraftId(null),

    discard() {
      clearErrors();
      dispatch(discardDrafts(date));
    },
  };
}
