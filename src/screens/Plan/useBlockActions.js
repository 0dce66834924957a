import { useDispatch } from 'react-redux';
import { useShowToast } from '../../context/ToastContext';
import { moveBlock, removeBlock, restoreBlock } from '../../store/plans';
import { useInstantFormatters } from './useInstantFormatters';

/** Edits to the blocks of an accepted plan, which offer Undo in a toast. */
export function useBlockActions(planId) {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const { formatInstant } = useInstantFormatters();

  return {
    moveWithUndo(block, start) {
      const previousStart = Date.parse(block.start);
      if (start === previousStart) {
        return;
      }
      dispatch(moveBlock(planId, block.id, start));
      showToast({
        message: `Moved to ${formatInstant(start)}`,
        onUndo: () => dispatch(moveBlock(planId, block.id, previousStart)),
      });
    },

    removeWithUndo(block) {
      dispatch(removeBlock(planId, block.id));
      showToast({
        message: 'Removed from the plan',
        onUndo: () => dispatch(restoreBlock(planId, block)),
      });
    },
  };
}
