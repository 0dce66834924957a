import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { LinkCard } from '../../components/LinkCard';
import { buildFormValuesFromTask } from '../../domain/habitForm';
import { formatSchedule } from '../../domain/habitSchedule';
import { parseRecurrencePhrase } from '../../domain/recurrencePhrase';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';

/** Opens the habit editor for task. It previews the schedule that the task's title names. */
export function MakeHabitCard({ task }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const today = useToday();
  const detail = parseRecurrencePhrase(task.title)
    ? formatSchedule(buildFormValuesFromTask(task, today), formatters)
    : 'Repeat it daily, weekly or monthly';

  return (
    <LinkCard
      icon={Repeat}
      title="Make it a habit"
      detail={detail}
      onPress={() => navigation.navigate('HabitEditor', { taskId: task.id })}
    />
  );
}
