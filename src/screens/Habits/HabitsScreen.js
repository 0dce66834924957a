import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { TabHeader } from '../../components/TabHeader';
import { groupHabits } from '../../domain/recurrence';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { selectIsHabitChecked, selectSortedHabits } from '../../store/habits';
import { GUTTER } from '../../theme/metrics';
import { AlertWarning } from '../Alerts/AlertWarning';
import { HabitCard } from './HabitCard';
import { HabitListMessage } from './HabitListMessage';

function listSectionItems(title, habits) {
  const habitItems = habits.map(habit => ({ type: 'habit', key: habit.id, habit }));
  const header = { type: 'header', key: `header ${title}`, title, count: habits.length };
  return habits.length > 0 ? [header, ...habitItems] : [];
}

/** Subscribes to the checks, so that a check does not render the list again. */
function HabitsHeader({ dueHabits, today, children }) {
  const { formatLongDate } = useFormatters();
  const doneCount = useSelector(
    state => dueHabits.filter(habit => selectIsHabitChecked(state, habit.id, today)).length,
  );
  const label =
    dueHabits.length > 0 ? `${doneCount} of ${dueHabits.length} done today` : formatLongDate(today);

  return (
    <TabHeader label={label} title="Habits">
      {children}
    </TabHeader>
  );
}

export function HabitsScreen({ navigation }) {
  const today = useToday();
  const habits = useSelector(selectSortedHabits);
  const groups = useMemo(() => groupHabits(habits, today), [habits, today]);
  const items = useMemo(
    () => [...listSectionItems('Today', groups.today), ...listSectionItems('Later', groups.later)],
    [groups],
  );
  const openEditor = () => navigation.navigate('HabitEditor');

  const renderItem = ({ item }) =>
    item.type === 'header' ? (
      <SectionHeader title={item.title} count={item.count} />
    ) : (
      <HabitCard habit={item.habit} today={today} />
    );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <HabitsHeader dueHabits={groups.today} today={today}>
            <IconButton icon={Plus} label="New habit" onPress={openEditor} />
          </HabitsHeader>
          <AlertWarning />
        </>
      }
    >
      <FlashList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListEmptyComponent={<HabitListMessage onAdd={openEditor} />}
        refreshControl={<SyncRefreshControl />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
