import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { WorkingHoursSheet } from '../../components/WorkingHoursSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { hoursChosen } from '../../store/planning';
import { GUTTER } from '../../theme/metrics';

/** The day's working hours, beside the draft's status or the accepted plan's Replan button. */
export function PlanToolbar({ dayPlan: { date, today, hours, accepted, draft }, actions }) {
  const dispatch = useDispatch();
  const { formatShortTime } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hoursLabel = `${formatShortTime(hours.start)} – ${formatShortTime(hours.end)}`;

  return (
    <View style={styles.toolbar}>
      <Chip
        icon={Clock}
        label={hoursLabel}
        aria-label={`Working hours, ${hoursLabel}`}
        onPress={() => setIsSheetVisible(true)}
      />
      {draft && (
        <Text aria-live="polite" variant="detail" color="textMuted">
          Draft · not scheduled yet
        </Text>
      )}
      {!draft && accepted && date >= today && (
        <Button
          label={actions.appendRemainingCount(date === today ? 'Replan the rest' : 'Replan')}
          variant="link"
          isCompact
          isLoading={actions.generation.isRunning}
          onPress={() => actions.generate()}
        />
      )}
      <WorkingHoursSheet
        isVisible={isSheetVisible}
        start={hours.start}
        end={hours.end}
        onChange={chosenHours => dispatch(hoursChosen({ date, hours: chosenHours }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
  },
});
