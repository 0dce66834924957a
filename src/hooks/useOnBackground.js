import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../context/RuntimeContext';

/** Calls callback each time the app goes to the background. */
export function useOnBackground(callback) {
  const { lifecycle } = useAdapters();
  const handleChange = useEffectEvent(isForeground => {
    if (!isForeground) {
      callback();
    }
  });

  useEffect(() => lifecycle.subscribe(isForeground => handleChange(isForeground)), [lifecycle]);
}
