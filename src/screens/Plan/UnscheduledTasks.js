import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeUnscheduledReason } from '../../domain/unscheduledReasons';
import { TOUCH_TARGET } from '../../theme/metrics';

const PAGE_ROW_COUNT = 12;

/** The "Didn't fit" card of plan. It shows the first of a draft's entries, and opens their list. */
export function UnscheduledTasks({ plan, entries }) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState({ isVisible: false });
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);

  const unlistedCount = plan.unscheduledCount - plan.unscheduledTasks.length;
  const count = entries.length + unlistedCount;
  const [firstEntry] = entries;
  const firstReason = describeUnscheduledReason(firstEntry);
  const moreLabel = count > 1 ? `, and ${count - 1} more` : '';
  const hasNextPage = entries.length > rowCount;

  function finishClosing() {
    setRowCount(PAGE_ROW_COUNT);
    if (sheet.taskId) {
      navigation.navigate('Task', { taskId: sheet.taskId });
    }
  }

  return (
    <>
      <Touchable
        aria-label={`Didn't fit: ${firstEntry.task.title}, ${firstReason}${moreLabel}`}
        onPress={() => setSheet({ isVisible: true })}
      >
        <Card style={styles.card}>
          <View style={styles.line}>
            <Text variant="label" color="warning" style={styles.title}>
              Didn't fit{count > 1 && ` · ${count}`}
            </Text>
            <Icon icon={ChevronRight} color="control" size={16} />
          </View>
          {plan.status === 'draft' && (
            <View style={styles.entry}>
              <Text variant="bodyStrong" numberOfLines={1} style={styles.taskTitle}>
                {firstEntry.task.title}
              </Text>
              <Text variant="detail" color="textMuted">
                {firstReason}
              </Text>
            </View>
          )}
        </Card>
      </Touchable>
      <BottomSheet
        title="Didn't fit"
        isVisible={sheet.isVisible}
        onClose={() => setSheet({ isVisible: false })}
        onHidden={finishClosing}
      >
        <Text color="textMuted">
          These stay in your list. Open one to change its time or estimate, then plan again.
        </Text>
        <RowGroup>
          {entries.slice(0, rowCount).map(entry => (
            <Row
              key={entry.taskId}
              icon={CalendarX}
              label={entry.task.title}
              detail={describeUnscheduledReason(entry)}
              hasChevron
              onPress={() => setSheet({ isVisible: false, taskId: entry.taskId })}
            />
          ))}
        </RowGroup>
        {hasNextPage && (
          <Button
            label="Show more"
            variant="link"
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
        {!hasNextPage && unlistedCount > 0 && (
          <Text variant="detail" color="textMuted" align="center">
            and {unlistedCount} more
          </Text>
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: 2, minHeight: TOUCH_TARGET, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  taskTitle: { maxWidth: '100%' },
});
