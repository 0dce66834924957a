import { KeyboardAvoidingView, Platform, Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import { MOTION_DURATION_MS } from '../theme/metrics';

/**
 * The modal layer under BottomSheet and ConfirmDialog. The scrim and Android's back button call onClose.
 * iOS presents one modal at a time, so open the next one from onHidden.
 * With isInline it covers its parent view instead of opening a window, so a touch in progress continues.
 */
export function Overlay({
  isVisible,
  onClose,
  onShown,
  onHidden,
  label,
  position,
  isInline = false,
  children,
}) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isSliding = position === 'bottom' && !isMotionReduced;
  // onModalHide precedes UIKit's dismissal, and a modal that opens in between never appears.
  const hiddenHandler =
    Platform.OS === 'ios' && !isInline ? { onDismiss: onHidden } : { onModalHide: onHidden };

  return (
    <Modal
      aria-label={label}
      isVisible={isVisible}
      coverScreen={!isInline}
      onBackButtonPress={onClose}
      onModalShow={onShown}
      {...hiddenHandler}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={MOTION_DURATION_MS}
      animationOutTiming={MOTION_DURATION_MS}
      backdropTransitionInTiming={MOTION_DURATION_MS}
      backdropTransitionOutTiming={1}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.layer, styles[position]]}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  layer: { flex: 1 },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
