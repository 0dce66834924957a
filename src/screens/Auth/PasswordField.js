import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { zPassword } from '../../api/generated/schemas';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';

/** With isNew, password managers offer to generate and save a password instead of filling one. */
export function PasswordField({ isNew, ...props }) {
  const [isRevealed, setIsRevealed] = useState(false);
  const label = isNew ? 'New password' : 'Password';

  return (
    <FormField
      name="password"
      label={label}
      placeholder={isNew ? `Password, ${zPassword.minLength}+ characters` : label}
      icon={Lock}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      accessory={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide password' : 'Show password'}
          color="textMuted"
          hasBackground={false}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
