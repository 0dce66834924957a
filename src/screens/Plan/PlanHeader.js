import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { MonthCalendar } from '../../components/MonthCalendar';
import { TabHeader } from '../../components/TabHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { DayButton } from './DayButton';
import { WeekStrip } from './WeekStrip';

/** The tab's title and its two day pickers. */
export function PlanHeader({ date, today, onSelectDate }) {
  const { formatMonthYear } = useFormatters();
  const [isMonthVisible, setIsMonthVisible] = useState(false);

  function selectFromMonth(selectedDate) {
    setIsMonthVisible(false);
    onSelectDate(selectedDate);
  }

  const renderDay = gridDate => (
    <DayButton
      date={gridDate}
      today={today}
      isSelected={gridDate === date}
      onSelect={selectFromMonth}
    />
  );

  return (
    <>
      <TabHeader label={formatMonthYear(date)} title="Plan">
        {date !== today && <Chip label="Today" isActive onPress={() => onSelectDate(today)} />}
        <IconButton
          icon={CalendarDays}
          label="Pick a day"
          onPress={() => setIsMonthVisible(true)}
        />
      </TabHeader>
      <WeekStrip date={date} today={today} onSelect={onSelectDate} />
      <BottomSheet
        label="Pick a day"
        isVisible={isMonthVisible}
        onClose={() => setIsMonthVisible(false)}
      >
        <View style={styles.month}>
          <MonthCalendar initialDate={date} renderDay={renderDay} />
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Holds six weeks, so that the month buttons stay under the thumb.
  month: { minHeight: 356 },
});
