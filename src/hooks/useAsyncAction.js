import { useRef, useState } from 'react';

/**
 * Tracks one asynchronous action for the control that starts it.
 * `run` ignores calls while the action is running, and stores a rejection in `error`.
 */
export function useAsyncAction(action) {
  const [state, setState] = useState({ isRunning: false, error: null });
  const isRunningRef = useRef(false);

  async function run(...actionArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...actionArguments);
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  const clearError = () => setState(current => ({ ...current, error: null }));

  return { ...state, run, clearError };
}
