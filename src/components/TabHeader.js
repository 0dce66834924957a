import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme/metrics';
import { SyncStatus } from './SyncStatus';
import { Text } from './Text';

/** The header of a tab: a small label over the title, buttons as children, and the sync status. */
export function TabHeader({ label, title, children }) {
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="label" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
          <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        </View>
        {children}
      </View>
      <SyncStatus />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  titles: { flex: 1, paddingLeft: 2 },
});
