import { useAdapters } from '../context/RuntimeContext';
import { useShowToast } from '../context/ToastContext';

/** Returns a function that opens a web page, or shows its URL if no browser does. */
export function useOpenUrl() {
  const { sharing } = useAdapters();
  const showToast = useShowToast();

  return url =>
    sharing
      .openUrl(url)
      .catch(() => showToast({ message: `Couldn't open a browser. The page is at ${url}` }));
}
