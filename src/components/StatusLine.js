import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

/** A quiet line under a header. */
export function StatusLine({ icon, message }) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color="textMuted" size={14} />
      <Text aria-live="polite" variant="detail" color="textMuted" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GUTTER + 2,
    paddingTop: 2,
    paddingBottom: 8,
  },
  message: { flex: 1 },
});
