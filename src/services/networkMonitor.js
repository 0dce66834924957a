import { networkChanged } from '../store/connection';

/** Mirrors the device's network status in the store. */
export function startNetworkMonitor({ store, adapters: { networkStatus } }) {
  const reportStatus = hasNetwork => store.dispatch(networkChanged(hasNetwork));
  reportStatus(networkStatus.isOnline());
  return networkStatus.subscribe(reportStatus);
}
