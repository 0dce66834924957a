import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ReminderNotice } from '../../components/ReminderNotice';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useAdapters } from '../../context/RuntimeContext';
import { useShowToast } from '../../context/ToastContext';
import { isOccurrence } from '../../domain/recurrence';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { selectHabit, setHabitChecked, updateHabit } from '../../store/habits';
import { selectHasLoaded } from '../../store/sync';
import { HabitCalendar } from './HabitCalendar';
import { HabitStats } from './HabitStats';
import { ScheduleLine } from './ScheduleLine';
import { useHabitHistory } from './useHabitHistory';

export function HabitScreen({ navigation, route }) {
  const habit = useSelector(state => selectHabit(state, route.params.habitId));
  const hasLoaded = useSelector(selectHasLoaded);

  if (habit) {
    return <HabitDetails habit={habit} navigation={navigation} />;
  }
  return (
    <Screen header={<StackHeader />}>
      {hasLoaded ? (
        <EmptyState icon={SearchX} title="This habit was deleted.">
          <Button
            label="Back to habits"
            variant="tinted"
            onPress={() => navigation.popTo('Tabs', { screen: 'Habits' })}
          />
        </EmptyState>
      ) : (
        <SkeletonRows label="Loading habit" />
      )}
    </Screen>
  );
}

function HabitDetails({ habit, navigation }) {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const { haptics } = useAdapters();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const history = useHabitHistory(habit, today);
  const { isCheckedToday, nextDate } = history;

  function checkDate(date, isChecked) {
    haptics.playTick();
    dispatch(setHabitChecked(habit.id, date, isChecked));
  }

  function deleteHabit() {
    const setDeleted = deleted => dispatch(updateHabit(habit.id, { deleted }));
    navigation.goBack();
    setDeleted(true);
    showToast({ message: 'Habit deleted', onUndo: () => setDeleted(false) });
  }

  const header = (
    <StackHeader>
      <IconButton
        icon={Pencil}
        label="Edit habit"
        onPress={() => navigation.navigate('HabitEditor', { habitId: habit.id })}
      />
      <IconButton icon={Trash2} label="Delete habit" color="danger" onPress={deleteHabit} />
    </StackHeader>
  );
  const footer = isOccurrence(habit, today) && (
    <Button
      icon={Check}
      label={isCheckedToday ? 'Done today' : 'Mark today done'}
      accessibilityHint={isCheckedToday ? 'Unchecks today' : undefined}
      variant={isCheckedToday ? 'tinted' : 'filled'}
      onPress={() => checkDate(today, !isCheckedToday)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.heading}>
        <Text variant="label" color="accent">
          Next: {formatRelativeDate(nextDate, today)}
        </Text>
        <Text role="heading" variant="sheetTitle">
          {habit.title}
        </Text>
        <ScheduleLine habit={habit} variant="body" />
      </View>
      <ReminderNotice reminder={habit.reminder} time={habit.time} />
      <HabitStats history={history} />
      <HabitCalendar habit={habit} history={history} today={today} onCheck={checkDate} />
      <Text variant="detail" color="textMuted" align="center">
        Tap a past day to check or uncheck it.
        {habit.frequency !== 'daily' && ' A check counts for the nearest scheduled day.'}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: 2 },
});
