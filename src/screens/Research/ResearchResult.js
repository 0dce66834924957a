import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useAdapters } from '../../context/RuntimeContext';
import { toLocalDateTime } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { GUTTER } from '../../theme/metrics';
import { ResearchSection } from './ResearchSection';
import { SourceList } from './SourceList';

/** Shows one of runs, at first the newest. */
export function ResearchResult({ runs }) {
  const { clock } = useAdapters();
  const today = useToday();
  const { formatRelativeDate, formatTime } = useFormatters();
  const [selectedRunId, setSelectedRunId] = useState(null);
  const selectedRun = runs.find(run => run.id === selectedRunId) ?? runs[0];

  function formatRunTime({ createdAt }) {
    const { date, time } = toLocalDateTime(Date.parse(createdAt), clock.getTimezone());
    return `${formatRelativeDate(date, today)}, ${formatTime(time)}`;
  }

  return (
    <>
      {runs.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Research runs"
          showsHorizontalScrollIndicator={false}
          style={styles.runPicker}
          contentContainerStyle={styles.runChips}
        >
          {runs.map((run, index) => (
            <Chip
              key={run.id}
              role="radio"
              aria-checked={run === selectedRun}
              label={index === 0 ? 'Latest' : formatRunTime(run)}
              isActive={run === selectedRun}
              onPress={() => setSelectedRunId(run.id)}
            />
          ))}
        </ScrollView>
      )}
      <ResearchSection
        icon={ShoppingBasket}
        title="What to get"
        items={selectedRun.getItems}
        emptyText="Nothing special."
      />
      <ResearchSection
        icon={TriangleAlert}
        iconColor="warning"
        title="Watch out for"
        items={selectedRun.cautions}
        emptyText="The sources mention no risks."
      />
      <ResearchSection icon={ListOrdered} title="Steps" items={selectedRun.steps} isNumbered />
      <SourceList sources={selectedRun.sources} />
      <Text variant="detail" color="textMuted" style={styles.note}>
        {formatRunTime(selectedRun)} · Written by AI, which can be wrong. Check the sources when it
        matters.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  runPicker: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -4 },
  runChips: { gap: 8, paddingHorizontal: GUTTER },
  note: { paddingHorizontal: 2 },
});
