import { ScrollView, View } from 'react-native';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../hooks/createStyleHook';
import { GUTTER, radii } from '../../theme/metrics';
import { HOUR_LABEL_WIDTH } from './timelineMetrics';

export function AllDayEvents({ events }) {
  const styles = useStyles();
  const allDayEvents = events.filter(event => event.isAllDay);
  if (allDayEvents.length === 0) {
    return null;
  }

  return (
    <View style={styles.row}>
      <Text
        variant="detail"
        color="textMuted"
        align="right"
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        All day
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.events}
      >
        {allDayEvents.map(event => (
          <View key={event.key} style={styles.event}>
            <Text variant="detailStrong" color="textMuted" numberOfLines={1}>
              {event.title}
            </Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4 },
  label: { width: HOUR_LABEL_WIDTH, paddingRight: 12, fontSize: 12 },
  events: { gap: 6, paddingRight: GUTTER },
  event: {
    maxWidth: 240,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.round,
    backgroundColor: colors.inset,
  },
}));
