import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../theme/metrics';
import { Text } from './Text';

/** A list section's title and item count, with an optional control as children. */
export function SectionHeader({ title, count, children }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      <Text variant="detailStrong" color="textMuted" style={styles.count}>
        {count}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 8,
    minHeight: TOUCH_TARGET,
    paddingLeft: 2,
  },
  count: { flexGrow: 1, paddingTop: 2, fontWeight: '600' },
});
