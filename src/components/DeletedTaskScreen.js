import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useSelector } from 'react-redux';
import { selectHasLoaded } from '../store/sync';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { SkeletonRows } from './SkeletonRows';
import { StackHeader } from './StackHeader';

/** Replaces a pushed screen whose task is missing. Before the first sync, it may still arrive. */
export function DeletedTaskScreen() {
  const navigation = useNavigation();
  const hasLoaded = useSelector(selectHasLoaded);
  if (!hasLoaded) {
    return (
      <Screen header={<StackHeader />}>
        <SkeletonRows label="Loading the task" />
      </Screen>
    );
  }

  return (
    <Screen header={<StackHeader />}>
      <EmptyState icon={SearchX} title="This task was deleted.">
        <Button
          label="Back to tasks"
          variant="tinted"
          onPress={() => navigation.popTo('Tabs', { screen: 'Tasks' })}
        />
      </EmptyState>
    </Screen>
  );
}
