import { getLocalNow } from '../domain/dates';
import { syncNow } from './sync';

/** Sends the unsent edits, so that the export includes them, then opens the share sheet. */
export const shareAccountExport =
  () =>
  async (dispatch, getState, { api, adapters: { clock, sharing } }) => {
    await dispatch(syncNow([]));
    const accountExport = await api.exportAccount();
    await sharing.shareJsonFile({
      fileName: `voice-do-${getLocalNow(clock).date}.json`,
      contents: JSON.stringify(accountExport, null, 2),
    });
  };
