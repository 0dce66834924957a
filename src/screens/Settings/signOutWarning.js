import { formatCount } from '../../domain/formatters';
import { selectCaptures, selectDraftText } from '../../store/captures';
import { selectRejectedRecords, selectUnsentCount } from '../../store/sync';

/** Returns the text that names the data which exists only on this device, or null without any. */
export function selectSignOutWarning(state) {
  const changeCount = selectUnsentCount(state) + selectRejectedRecords(state).length;
  const draftCount = selectDraftText(state).trim() ? 1 : 0;
  const noteCount =
    selectCaptures(state).filter(capture => capture.status !== 'done').length + draftCount;
  const losses = [
    changeCount > 0 && formatCount(changeCount, 'unsent change'),
    noteCount > 0 && formatCount(noteCount, 'unfinished note'),
  ]
    .filter(Boolean)
    .join(' and ');

  if (!losses) {
    return null;
  }
  return `You have ${losses} on this phone. Signing out erases anything that isn't saved to your account, and turns off your reminders here.`;
}
