import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyleHook } from '../hooks/createStyleHook';
import { FocusBar } from '../screens/Focus/FocusBar';
import { radii } from '../theme/metrics';

/** The tabs, with the running focus session above them. Each screen's options give its `icon`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function openTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={styles.container}>
      <FocusBar />
      <View role="tablist" style={[styles.tabs, { paddingBottom: Math.max(insets.bottom - 8, 6) }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => openTab(route)}
              style={styles.tab}
            >
              <View style={[styles.capsule, isSelected && styles.selectedCapsule]}>
                <Icon icon={descriptors[route.key].options.icon} color={color} />
              </View>
              <Text
                variant="detailStrong"
                color={color}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { backgroundColor: colors.canvas },
  tabs: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 7, paddingBottom: 4 },
  capsule: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  selectedCapsule: { backgroundColor: colors.accentTint },
  label: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
}));
