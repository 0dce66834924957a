import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../hooks/createStyleHook';
import { radii } from '../theme/metrics';
import { Overlay } from './Overlay';
import { Text } from './Text';

const DISMISS_DRAG_DISTANCE = 24;

/**
 * A sheet whose content scrolls above a fixed footer. Give it a visible title, or a label for
 * screen readers. The other props are those of Overlay.
 */
export function BottomSheet({ title, label = title, footer, children, ...overlayProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragStartY = useRef(0);

  function startDrag({ nativeEvent }) {
    dragStartY.current = nativeEvent.pageY;
  }

  function closeIfDraggedDown({ nativeEvent }) {
    if (nativeEvent.pageY - dragStartY.current > DISMISS_DRAG_DISTANCE) {
      overlayProps.onClose();
    }
  }

  return (
    <Overlay label={label} position="bottom" {...overlayProps}>
      <View
        style={[
          styles.sheet,
          { marginTop: insets.top + 8, paddingBottom: Math.max(insets.bottom, 16) },
        ]}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderGrant={startDrag}
          onResponderRelease={closeIfDraggedDown}
          style={styles.handleArea}
        >
          <View style={styles.handle} />
        </View>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {title ? (
            <Text role="heading" variant="sheetTitle">
              {title}
            </Text>
          ) : null}
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 12 },
  handle: { width: 38, height: 5, borderRadius: radii.round, backgroundColor: colors.divider },
  scrollView: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: 20, paddingBottom: 4 },
  footer: { gap: 4, paddingHorizontal: 20, paddingTop: 12 },
}));
