import { useCallback, useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

const ROW_HEIGHT = 44;
const SCROLL_SETTLE_MS = 200;
const PERIODS = ['AM', 'PM'];
const HOURS = Array.from({ length: 12 }, (_, index) => String(index + 1));

const padNumber = number => String(number).padStart(2, '0');

/** A wheel whose rows are chosen by a press, or by scrolling them to the middle. */
function WheelColumn({ options, value, getLabel, onSelect, colors }) {
  const scrollView = useRef(null);
  const settleTimer = useRef(null);
  const selectedIndex = Math.max(0, options.indexOf(value));
  const centerSelection = useCallback(() => {
    scrollView.current.scrollTo({ y: selectedIndex * ROW_HEIGHT, animated: false });
  }, [selectedIndex]);

  useEffect(() => {
    centerSelection();
    return () => clearTimeout(settleTimer.current);
  }, [centerSelection]);

  // react-native-web has no event for the end of a scroll.
  function selectWhenSettled({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.y / ROW_HEIGHT);
    const settle = index === selectedIndex ? centerSelection : () => onSelect(options[index]);
    clearTimeout(settleTimer.current);
    settleTimer.current = setTimeout(settle, SCROLL_SETTLE_MS);
  }

  return (
    <ScrollView
      ref={scrollView}
      role="radiogroup"
      onLayout={centerSelection}
      onScroll={selectWhenSettled}
      scrollEventThrottle={16}
      showsVerticalScrollIndicator={false}
      style={styles.column}
      contentContainerStyle={styles.columnContent}
    >
      {options.map(option => (
        <Pressable
          key={option}
          role="radio"
          aria-label={getLabel(option)}
          aria-checked={option === value}
          onPress={() => {
            clearTimeout(settleTimer.current);
            onSelect(option);
          }}
          style={styles.row}
        >
          <Text
            style={
              option === value
                ? [styles.selectedOption, { color: colors.text }]
                : [styles.option, { color: colors.textMuted }]
            }
          >
            {option}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

export function FakeTimePicker({ value, onChange, theme: { colors }, minuteInterval = 1 }) {
  const [hourOfDay, minute] = value.split(':');
  const time = {
    hour: String(Number(hourOfDay) % 12 || 12),
    minute,
    period: PERIODS[Math.floor(Number(hourOfDay) / 12)],
  };
  const minutes = Array.from({ length: 60 / minuteInterval }, (_, index) =>
    padNumber(index * minuteInterval),
  );
  const columns = [
    { field: 'hour', options: HOURS, getLabel: option => `${option} o'clock` },
    { field: 'minute', options: minutes, getLabel: option => `${option} minutes` },
    { field: 'period', options: PERIODS, getLabel: option => option },
  ];

  function changeTime(changes) {
    const next = { ...time, ...changes };
    const nextHour = (Number(next.hour) % 12) + 12 * PERIODS.indexOf(next.period);
    onChange(`${padNumber(nextHour)}:${next.minute}`);
  }

  return (
    <View style={styles.picker}>
      <View style={[styles.selectionBand, { backgroundColor: colors.inset }]} />
      {columns.map(({ field, options, getLabel }) => (
        <WheelColumn
          key={field}
          options={options}
          value={time[field]}
          getLabel={getLabel}
          onSelect={option => changeTime({ [field]: option })}
          colors={colors}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 0, width: 72 },
  columnContent: { paddingVertical: 2 * ROW_HEIGHT },
  option: { fontSize: 18, fontVariant: ['tabular-nums'] },
  picker: { flexDirection: 'row', height: 5 * ROW_HEIGHT, justifyContent: 'center' },
  row: { alignItems: 'center', height: ROW_HEIGHT, justifyContent: 'center' },
  selectedOption: { fontSize: 22, fontVariant: ['tabular-nums'], fontWeight: '600' },
  selectionBand: {
    borderRadius: 12,
    height: ROW_HEIGHT,
    left: 0,
    position: 'absolute',
    right: 0,
    top: 2 * ROW_HEIGHT,
  },
});
