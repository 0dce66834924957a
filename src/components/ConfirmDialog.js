import { ScrollView } from 'react-native';
import { createStyleHook } from '../hooks/createStyleHook';
import { radii } from '../theme/metrics';
import { Button } from './Button';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  errorMessage,
  onConfirm,
  onCancel,
  onClose = onCancel,
  onHidden,
}) {
  const styles = useStyles();
  return (
    <Overlay
      label={title}
      position="center"
      isVisible={isVisible}
      onClose={onClose}
      onHidden={onHidden}
    >
      <ScrollView bounces={false} style={styles.dialog} contentContainerStyle={styles.content}>
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'filled'}
          isLoading={isLoading}
          onPress={onConfirm}
          style={styles.confirmButton}
        />
        <Button label={cancelLabel} variant="mutedLink" onPress={onCancel} />
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    maxHeight: '80%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: 8, padding: 24, paddingBottom: 12 },
  confirmButton: { marginTop: 12 },
}));
