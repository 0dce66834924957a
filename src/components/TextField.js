import { useState } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../hooks/createStyleHook';
import { radii } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextInput } from './TextInput';

/** A boxed text input with its error below it. label is the accessible name and the default placeholder. */
export function TextField({
  label,
  icon,
  accessory,
  errorMessage,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, isFocused && styles.focused, errorMessage && styles.invalid]}>
        {icon && <Icon icon={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholder={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {accessory}
      </View>
      {errorMessage ? (
        <Text role="alert" variant="detail" color="danger">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 4,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minWidth: 0, minHeight: 50, fontSize: 16 },
  multilineInput: { maxHeight: 220, paddingVertical: 14, paddingRight: 10 },
}));
