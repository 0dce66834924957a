import { View } from 'react-native';
import { createStyleHook } from '../hooks/createStyleHook';
import { radii } from '../theme/metrics';

export function Card({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    padding: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));
