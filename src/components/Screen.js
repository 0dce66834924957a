import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../hooks/createStyleHook';
import { GUTTER } from '../theme/metrics';
import { Toast } from './Toast';

/**
 * The frame of every screen: safe areas, keyboard avoidance, a fixed header and footer, and the toast.
 * The body scrolls unless isScrollable is false, for a screen that has its own list.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  toastOffset = 0,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        !hasTabBar && { paddingBottom: insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {header}
        <View style={styles.body}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <Toast bottomOffset={toastOffset} />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24 },
  footer: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 10 },
}));
