import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListTodo from 'lucide-react-native/icons/list-todo';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { addDays } from '../../domain/dates';
import { formatCount } from '../../domain/formatters';
import { countCandidates } from '../../domain/plans';
import { useNow } from '../../hooks/useClock';
import { selectSortedTasks } from '../../store/tasks';

/** The next action on a day without a plan. */
export function GeneratePrompt({ dayPlan: { date, today, window }, actions, onSelectDate }) {
  const navigation = useNavigation();
  const now = useNow();
  const tasks = useSelector(selectSortedTasks);
  const candidateCount = useMemo(() => countCandidates(tasks, date, today), [tasks, date, today]);

  if (date < today) {
    return (
      <Prompt
        tileIcon={CalendarClock}
        title="This day has passed"
        message="It had no plan."
        label="Plan today"
        onPress={() => onSelectDate(today)}
      />
    );
  }
  if (now >= window.end) {
    return (
      <Prompt
        tileIcon={MoonStar}
        title="Today's hours are over"
        message="Extend them above, or look ahead."
        label="Plan tomorrow"
        onPress={() => onSelectDate(addDays(today, 1))}
      />
    );
  }
  if (candidateCount === 0) {
    return (
      <Prompt
        tileIcon={ListTodo}
        title="No tasks to plan"
        message="Tasks due this day, or with no date, go here."
        label="Add a task"
        icon={Plus}
        onPress={() => navigation.navigate('NewTask')}
      />
    );
  }
  return (
    <Prompt
      tileIcon={ListTodo}
      title={`${formatCount(candidateCount, 'task')} to fit in`}
      message="You'll see a draft first."
      label={actions.appendRemainingCount('Generate plan')}
      icon={Sparkles}
      isLoading={actions.generation.isRunning}
      onPress={() => actions.generate()}
    />
  );
}

function Prompt({ tileIcon, title, message, ...buttonProps }) {
  return (
    <>
      <View style={styles.summary}>
        <IconTile icon={tileIcon} size={40} />
        <View style={styles.labels}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="textMuted">
            {message}
          </Text>
        </View>
      </View>
      <Button {...buttonProps} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 2 },
  labels: { flex: 1 },
});
