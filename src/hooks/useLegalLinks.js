import { useRuntime } from '../context/RuntimeContext';
import { useShowToast } from '../context/ToastContext';

/** Returns `{ label, open }` for each legal document that has a URL. A debug build may have none. */
export function useLegalLinks() {
  const { adapters, legalUrls } = useRuntime();
  const showToast = useShowToast();

  const openUrl = url =>
    adapters.sharing
      .openUrl(url)
      .catch(() => showToast({ message: `Couldn't open a browser. The page is at ${url}` }));

  return [
    { label: 'Terms of use', url: legalUrls.terms },
    { label: 'Privacy policy', url: legalUrls.privacy },
  ]
    .filter(({ url }) => url)
    .map(({ label, url }) => ({ label, open: () => openUrl(url) }));
}
