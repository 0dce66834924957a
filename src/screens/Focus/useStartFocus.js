import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useShowToast } from '../../context/ToastContext';
import { startFocus, undoFocusSwitch } from '../../store/focus';

/**
 * Returns a function that starts or continues the session on taskId and opens the Focus screen.
 * A session on another task is finished first, with Undo.
 */
export function useStartFocus() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();

  return useCallback(
    taskId => {
      const result = dispatch(startFocus(taskId));
      navigation.navigate('Focus');
      if (result.previousSession) {
        showToast({
          message: 'Your other session was finished and its time saved',
          onUndo: () => dispatch(undoFocusSwitch(result)),
        });
      }
    },
    [dispatch, navigation, showToast],
  );
}
