import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { selectHasLoaded, selectIsOnline } from '../../store/sync';
import { ExampleNotes } from '../Capture/ExampleNotes';

/** Explains a list with no open tasks: still loading, nothing found, all done, or empty. */
export function TaskListMessage({ groups, isSearching }) {
  const hasLoaded = useSelector(selectHasLoaded);
  const isOnline = useSelector(selectIsOnline);
  const hasOpenTasks = groups.today.length + groups.upcoming.length + groups.undated.length > 0;
  const hasDoneTasks = groups.done.length > 0;

  if (hasOpenTasks || (isSearching && hasDoneTasks)) {
    return null;
  }
  if (!hasLoaded) {
    return isOnline ? (
      <SkeletonRows label="Loading tasks" style={styles.skeleton} />
    ) : (
      <EmptyState
        icon={CloudOff}
        title="Your tasks aren't on this phone yet."
        message="They'll appear once you're online. You can add new ones now."
      />
    );
  }
  if (isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        title="No tasks match."
        message="Try fewer words, or another spelling."
      />
    );
  }
  if (hasDoneTasks) {
    return (
      <EmptyState
        icon={CircleCheckBig}
        title="All done."
        message="Tap the mic when the next thing comes to mind."
      />
    );
  }
  return (
    <EmptyState icon={AudioLines} title="Nothing yet — say or type what's on your mind.">
      <ExampleNotes />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginTop: 12 },
});
