import { useMemo, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { AiAccessContext } from '../../context/AiAccessContext';
import { useAdapters } from '../../context/RuntimeContext';
import { selectHasAiConsent } from '../../store/session';
import { selectRemainingCount } from '../../store/usage';
import { PaywallSheet } from '../Paywall/PaywallSheet';
import { ConsentSheet } from './ConsentSheet';

/** Hosts the consent sheet and the paywall for every screen below it. */
export function AiAccessProvider({ children }) {
  const store = useStore();
  const { clock } = useAdapters();
  const [sheet, setSheet] = useState(null);
  const isRequestPending = useRef(false);

  const access = useMemo(() => {
    async function showSheet(name, quotaName) {
      if (isRequestPending.current) {
        return false;
      }
      isRequestPending.current = true;
      const isGranted = await new Promise(resolve =>
        setSheet({ name, quotaName, resolve, isVisible: true }),
      );
      isRequestPending.current = false;
      return isGranted;
    }

    const showConsent = () => showSheet('consent');
    const showPaywall = quotaName => showSheet('paywall', quotaName);

    async function requestAccess(quotaName) {
      if (!selectHasAiConsent(store.getState()) && !(await showConsent())) {
        return false;
      }
      const remainingCount = selectRemainingCount(store.getState(), quotaName, clock.now());
      return remainingCount !== 0 || showPaywall(quotaName);
    }

    return { requestAccess, showConsent, showPaywall };
  }, [store, clock]);

  // A request that a sheet started can finish after that sheet has closed and another has opened.
  function closeSheet(isGranted) {
    setSheet(current => (current === sheet ? { ...sheet, isGranted, isVisible: false } : current));
  }

  function finishRequest() {
    setSheet(null);
    sheet.resolve(sheet.isGranted);
  }

  const Sheet = sheet?.name === 'consent' ? ConsentSheet : PaywallSheet;

  return (
    <AiAccessContext value={access}>
      {children}
      {sheet && (
        <Sheet
          quotaName={sheet.quotaName}
          isVisible={sheet.isVisible}
          onClose={closeSheet}
          onHidden={finishRequest}
        />
      )}
    </AiAccessContext>
  );
}
