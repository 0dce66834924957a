import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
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
        message="This day has passed without a plan."
        label="Plan today"
        onPress={() => onSelectDate(today)}
      />
    );
  }
  if (now >= window.end) {
    return (
      <Prompt
        message="Today's working hours are over. Extend them above, or look ahead."
        label="Plan tomorrow"
        onPress={() => onSelectDate(addDays(today, 1))}
      />
    );
  }
  if (candidateCount === 0) {
    return (
      <Prompt
        message="No tasks to plan. A plan takes those due this day and those with no date."
        label="Add a task"
        icon={Plus}
        onPress={() => navigation.navigate('NewTask')}
      />
    );
  }
  return (
    <Prompt
      message={`${formatCount(candidateCount, 'task')} to fit in. You'll see a draft first.`}
      label={actions.appendRemainingCount('Generate plan')}
      icon={Sparkles}
      isLoading={actions.generation.isRunning}
      onPress={() => actions.generate()}
    />
  );
}

function Prompt({ message, ...buttonProps }) {
  return (
    <>
      <Text variant="detail" color="textMuted" align="center">
        {message}
      </Text>
      <Button {...buttonProps} />
    </>
  );
}
