import { View } from 'react-native';
import { createStyleHook } from '../hooks/createStyleHook';
import { TOUCH_TARGET, radii } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A capsule with an icon, a label or both. It is a button when onPress is given. */
export function Chip({ icon, label, isActive = false, onPress, ...props }) {
  const styles = useStyles();
  const color = isActive ? 'accent' : 'text';
  const capsule = (
    <View style={[styles.capsule, isActive && styles.activeCapsule]}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      {label ? (
        <Text variant="detailStrong" color={color} style={styles.label}>
          {label}
        </Text>
      ) : null}
    </View>
  );

  if (!onPress) {
    return <View style={styles.target}>{capsule}</View>;
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target} {...props}>
      {capsule}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 11,
    borderRadius: radii.round,
    backgroundColor: colors.inset,
  },
  activeCapsule: { backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
