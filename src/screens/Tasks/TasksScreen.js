import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useDeferredValue, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { AlertWarning } from '../Alerts/AlertWarning';
import { CAPTURE_BUTTONS_HEIGHT, CaptureButtons } from '../Capture/CaptureButtons';
import { CaptureLinkHandler } from '../Capture/CaptureLinkHandler';
import { CaptureStrip } from '../Capture/CaptureStrip';
import { SearchHeader } from './SearchHeader';
import { TaskList } from './TaskList';

export function TasksScreen({ navigation }) {
  const today = useToday();
  const { formatLongDate } = useFormatters();
  const [query, setQuery] = useState(null);
  const deferredQuery = useDeferredValue(query);
  const closeSearch = useCallback(() => setQuery(null), []);
  const isSearchOpen = query !== null;

  const header = isSearchOpen ? (
    <SearchHeader query={query} onChangeQuery={setQuery} onClose={closeSearch} />
  ) : (
    <>
      <TabHeader label={formatLongDate(today)} title="Tasks">
        <IconButton icon={Search} label="Search tasks" onPress={() => setQuery('')} />
        <IconButton icon={Plus} label="New task" onPress={() => navigation.navigate('NewTask')} />
      </TabHeader>
      <AlertWarning />
      <CaptureStrip />
    </>
  );

  return (
    <Screen
      header={header}
      isScrollable={false}
      toastOffset={isSearchOpen ? 0 : CAPTURE_BUTTONS_HEIGHT}
    >
      <TaskList today={today} query={deferredQuery} />
      {!isSearchOpen && <CaptureButtons />}
      <CaptureLinkHandler />
    </Screen>
  );
}
