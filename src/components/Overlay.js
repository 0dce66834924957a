import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { DEFAULT_MAX_FONT_SCALE, MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { useTheme } from '../context/ThemeContext';
import { MOTION_DURATION_MS } from '../theme/metrics';

/**
 * The modal layer under BottomSheet and ConfirmDialog. The scrim, Android's back button and a link
 * that leaves its screen call onClose. While it closes it takes no input, so the first choice stands.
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
  const screenNavigation = useContext(NavigationContext);
  const isSliding = position === 'bottom' && !isMotionReduced;
  // onModalHide precedes UIKit's dismissal, and a modal that opens in between never appears.
  const hiddenHandler =
    Platform.OS === 'ios' && !isInline ? { onDismiss: onHidden } : { onModalHide: onHidden };

  function closeIfVisible() {
    if (isVisible) {
      onClose();
    }
  }

  const handleScreenBlur = useEffectEvent(closeIfVisible);
  useEffect(
    () => screenNavigation?.addListener('blur', () => handleScreenBlur()),
    [screenNavigation],
  );

  return (
    <Modal
      aria-label={label}
      isVisible={isVisible}
      coverScreen={!isInline}
      onBackButtonPress={closeIfVisible}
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
        onAccessibilityEscape={closeIfVisible}
        style={[styles.layer, styles[position], !isVisible && styles.closing]}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <MaxFontScaleContext value={DEFAULT_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  layer: { flex: 1 },
  closing: { pointerEvents: 'none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
