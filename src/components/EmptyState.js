import { View } from 'react-native';
import { createStyleHook } from '../hooks/createStyleHook';
import { radii } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

/** An icon, one sentence, and the next action as children. */
export function EmptyState({ icon, title, message, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <View style={styles.disc}>
        <Icon icon={icon} color="accentGraphic" size={56} />
      </View>
      <Text variant="sheetTitle" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { alignItems: 'center', gap: 8, paddingVertical: 40 },
  disc: {
    width: 124,
    height: 124,
    marginBottom: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  text: { maxWidth: 300 },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 16 },
}));
