import { useRuntime } from '../context/RuntimeContext';
import { useOpenUrl } from './useOpenUrl';

/**
 * Returns `{ label, shortLabel, open }` for each legal document that has a URL.
 * A debug build may have none.
 */
export function useLegalLinks() {
  const { legalUrls } = useRuntime();
  const openUrl = useOpenUrl();

  return [
    { label: 'Terms of use', shortLabel: 'Terms', url: legalUrls.terms },
    { label: 'Privacy policy', shortLabel: 'Privacy', url: legalUrls.privacy },
  ]
    .filter(({ url }) => url)
    .map(({ url, ...labels }) => ({ ...labels, open: () => openUrl(url) }));
}
