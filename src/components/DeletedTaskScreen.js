import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

/** Replaces a pushed screen whose task no longer exists. */
export function DeletedTaskScreen() {
  const navigation = useNavigation();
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
