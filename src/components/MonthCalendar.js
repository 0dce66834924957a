import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { listWeekDates } from '../domain/weeks';
import { useFormatters } from '../hooks/useFormatters';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MONDAY_INDEX = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

// Calendar memoizes its days and forwards no custom props to them.
const RenderDayContext = createContext(null);

/**
 * A month grid, Monday first, that opens on the month of initialDate.
 * @param {{ initialDate: string, renderDay: (date: string) => import('react').ReactNode }} props
 */
export function MonthCalendar({ initialDate, renderDay }) {
  return (
    <RenderDayContext value={renderDay}>
      <Calendar
        initialDate={initialDate}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={MonthDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </RenderDayContext>
  );
}

function MonthDay({ date }) {
  const renderDay = useContext(RenderDayContext);
  return renderDay(date.dateString);
}

function MonthHeader({ month, addMonth }) {
  const { formatMonthYear, formatNarrowWeekday } = useFormatters();
  const date = month.toString('yyyy-MM-dd');

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {formatMonthYear(date)}
        </Text>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => addMonth(-1)} />
        <IconButton icon={ChevronRight} label="Next month" onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {listWeekDates(date).map(weekDate => (
          <Text
            key={weekDate}
            variant="detailStrong"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.weekday}
          >
            {formatNarrowWeekday(weekDate)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, paddingLeft: 2 },
  weekdays: { flexDirection: 'row', paddingTop: 12, paddingBottom: 6 },
  weekday: { flex: 1 },
});
