import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { LinkCard } from '../../components/LinkCard';
import { formatCount } from '../../domain/formatters';
import { useResearch } from './useResearch';

function describeResearch({ runs, isRunning, error, remainingCount }) {
  if (isRunning) {
    return 'Researching…';
  }
  if (error && runs.length === 0) {
    return "Didn't finish · See why";
  }
  const contents =
    runs.length > 0 ? `${formatCount(runs[0].steps.length, 'step')} ready` : 'Steps and sources';
  return remainingCount === null ? contents : `${contents} · ${remainingCount} left this month`;
}

/** The task editor's link to the research screen. */
export function ResearchCard({ task }) {
  const navigation = useNavigation();
  const detail = describeResearch(useResearch(task.id));

  return (
    <LinkCard
      icon={BookOpen}
      title="Research"
      detail={detail}
      onPress={() => navigation.navigate('Research', { taskId: task.id })}
    />
  );
}
