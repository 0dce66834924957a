import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../hooks/useAsyncAction';
import {
  dismissDataLoss,
  selectHasLostData,
  selectIsOnline,
  selectRejectedRecords,
  selectSyncError,
  syncNow,
} from '../store/sync';
import { GUTTER } from '../theme/metrics';
import { Notice } from './Notice';
import { RejectedRecordNotice } from './RejectedRecordNotice';
import { StatusLine } from './StatusLine';

/** Shows the most urgent problem with storage or sync, if there is one. */
export function SyncStatus() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const error = useSelector(selectSyncError);
  const hasLostData = useSelector(selectHasLostData);
  const [rejection] = useSelector(selectRejectedRecords);
  // A failed retry shows up as the next sync error.
  const retry = useAsyncAction(() => dispatch(syncNow()));

  if (error?.code === 'storage') {
    return (
      <Notice
        tone="danger"
        message="Changes can't be saved on this phone. Free up some storage, and keep the app open."
        style={styles.notice}
      />
    );
  }
  if (hasLostData) {
    return (
      <Notice
        tone="warning"
        message="Some data on this phone was damaged. Changes that hadn't synced may be missing."
        actionLabel="OK"
        onAction={() => dispatch(dismissDataLoss())}
        style={styles.notice}
      />
    );
  }
  if (rejection) {
    return <RejectedRecordNotice rejection={rejection} style={styles.notice} />;
  }
  if (!isOnline) {
    return <StatusLine icon={CloudOff} message="Offline. Changes are saved on this phone." />;
  }
  if (error) {
    return (
      <Notice
        tone="warning"
        message="Couldn't sync. Your changes are saved on this phone."
        actionLabel={retry.isRunning ? 'Retrying…' : 'Retry'}
        onAction={retry.run}
        style={styles.notice}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginBottom: 6 },
});
