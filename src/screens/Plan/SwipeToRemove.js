import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { createStyleHook } from '../../hooks/createStyleHook';
import { radii } from '../../theme/metrics';

const TRIGGER_DISTANCE = 80;

/** Calls onRemove after a swipe to either side. */
export function SwipeToRemove({ isEnabled, onRemove, children }) {
  const styles = useStyles();
  const renderAction = alignItems => (
    <View aria-hidden style={[styles.action, { alignItems }]}>
      <Icon icon={Trash2} color="onDanger" />
    </View>
  );

  return (
    <Swipeable
      enabled={isEnabled}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      renderLeftActions={() => renderAction('flex-start')}
      renderRightActions={() => renderAction('flex-end')}
      onSwipeableWillOpen={onRemove}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, borderRadius: radii.field },
  content: { flex: 1, borderRadius: radii.field, backgroundColor: colors.canvas },
  action: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 16,
    backgroundColor: colors.danger,
  },
}));
