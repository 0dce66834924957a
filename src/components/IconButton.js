import { createStyleHook } from '../hooks/createStyleHook';
import { TOUCH_TARGET, radii } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color = 'text', hasBackground = true, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, hasBackground && styles.background, style]}
      {...props}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  background: { backgroundColor: colors.inset },
}));
