import { View } from 'react-native';
import { createStyleHook } from '../hooks/createStyleHook';
import { Icon } from './Icon';

/** An accent icon on a tinted rounded square. */
export function IconTile({ icon, size = 38 }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon icon={icon} color="accent" size={Math.round(size / 2)} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentTint },
}));
