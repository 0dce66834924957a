import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

const WEEKDAY_NAMES = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'];

function MonthButton({ label, Icon, color, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <Icon color={color} size={22} />
    </Pressable>
  );
}

// The library's own header has no role or label on its arrows.
function MonthHeader({ month, addMonth, theme: { colors } }) {
  return (
    <View>
      <View style={styles.titleRow}>
        <Text style={[styles.title, { color: colors.text }]}>{month.toString('MMMM yyyy')}</Text>
        <MonthButton
          label="Previous month"
          Icon={ChevronLeft}
          color={colors.accent}
          onPress={() => addMonth(-1)}
        />
        <MonthButton
          label="Next month"
          Icon={ChevronRight}
          color={colors.accent}
          onPress={() => addMonth(1)}
        />
      </View>
      <View style={styles.weekdayRow}>
        {WEEKDAY_NAMES.map(name => (
          <Text key={name} style={[styles.weekday, { color: colors.textMuted }]}>
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

function DayButton({ date, marking, onPress, theme: { colors } }) {
  const isSelected = Boolean(marking?.selected);
  return (
    <Pressable
      role="button"
      aria-label={format(parseISO(date.dateString), 'MMMM d, yyyy')}
      onPress={() => onPress(date)}
      style={({ pressed }) => [
        styles.cell,
        isSelected && { backgroundColor: colors.accent },
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.day, { color: isSelected ? colors.onAccent : colors.text }]}>
        {date.day}
      </Text>
    </Pressable>
  );
}

export function FakeDatePicker({ value, onChange, theme }) {
  return (
    <Calendar
      key={String(theme.isDark)}
      initialDate={value}
      markedDates={{ [value]: { selected: true } }}
      onDayPress={day => onChange(day.dateString)}
      customHeader={MonthHeader}
      dayComponent={DayButton}
      hideExtraDays
      theme={{ calendarBackground: 'transparent', weekVerticalMargin: 0, colors: theme.colors }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', borderRadius: 22, height: 44, justifyContent: 'center', width: 44 },
  day: { fontSize: 17, fontWeight: '500' },
  pressed: { opacity: 0.6 },
  title: { flex: 1, fontSize: 17, fontWeight: '700' },
  titleRow: { alignItems: 'center', flexDirection: 'row', paddingLeft: 8 },
  weekday: { flex: 1, fontSize: 12, fontWeight: '600', textAlign: 'center' },
  weekdayRow: { flexDirection: 'row', paddingVertical: 6 },
});
