import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 6000;

/** @typedef {{ message: string, onUndo?: () => void }} Toast */

const CurrentToastContext = createContext(null);
const ShowToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const showToast = useCallback(({ message, onUndo }) => {
    const undoAndHide = () => {
      setToast(null);
      onUndo();
    };
    setToast({ message, onUndo: onUndo && undoAndHide });
  }, []);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** @returns {(toast: Toast) => void} Replaces the current toast. */
export function useShowToast() {
  return useContext(ShowToastContext);
}

/** @returns {Toast | null} */
export function useCurrentToast() {
  return useContext(CurrentToastContext);
}
