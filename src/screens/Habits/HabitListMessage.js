import CloudOff from 'lucide-react-native/icons/cloud-off';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { selectHasLoaded, selectIsOnline } from '../../store/sync';

const EMPTY_STATE = {
  icon: Repeat,
  title: 'No habits yet.',
  message: 'Add something you do every day, week or month, and watch the streak grow.',
};

const NOT_LOADED_STATE = {
  icon: CloudOff,
  title: "Your habits aren't on this phone yet.",
  message: "They'll appear once you're online. You can add new ones now.",
};

/** Explains a list without habits: still loading, offline before the first load, or empty. */
export function HabitListMessage({ onAdd }) {
  const isOnline = useSelector(selectIsOnline);
  const hasLoaded = useSelector(selectHasLoaded);

  if (isOnline && !hasLoaded) {
    return <SkeletonRows label="Loading habits" style={styles.skeleton} />;
  }
  return (
    <EmptyState {...(hasLoaded ? EMPTY_STATE : NOT_LOADED_STATE)} style={styles.emptyState}>
      <Button label="Add a habit" onPress={onAdd} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginTop: 12 },
  emptyState: { marginTop: 48 },
});
