import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { addDays } from '../../domain/dates';
import { DAYS_PER_WEEK, listStripDates } from '../../domain/weeks';
import { MOTION_DURATION_MS, TOUCH_TARGET } from '../../theme/metrics';
import { DayButton } from './DayButton';

const ACTIVATION_DISTANCE = 12;
const TRIGGER_DISTANCE = 48;

/** Seven days around date. A swipe selects the same weekday of the next or previous week. */
export function WeekStrip({ date, today, onSelect }) {
  const translation = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translation.get() }] }));
  const shiftWeek = weekCount => onSelect(addDays(date, weekCount * DAYS_PER_WEEK));

  const swipe = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate({ translationX }) {
      'worklet';
      translation.set(translationX);
    },
    onDeactivate({ translationX, canceled }) {
      'worklet';
      if (!canceled && Math.abs(translationX) > TRIGGER_DISTANCE) {
        scheduleOnRN(shiftWeek, -Math.sign(translationX));
        // The new week enters from the opposite side.
        translation.set(-translationX);
      }
      translation.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    },
  });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.strip, slideStyle]}>
          {listStripDates(date, today).map(stripDate => (
            <View key={stripDate} style={styles.column}>
              <DayButton
                date={stripDate}
                today={today}
                isSelected={stripDate === date}
                hasWeekday
                onSelect={onSelect}
              />
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  strip: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: 12 },
  column: { flex: 1, minWidth: TOUCH_TARGET, alignItems: 'center' },
});
