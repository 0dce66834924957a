import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Text } from '../../components/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useShowToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AuthErrorNotice } from './AuthErrorNotice';
import { resetConfirmationResolver } from './formResolvers';
import { PasswordField } from './PasswordField';

export function ResetConfirmationForm({ email, onChangeEmail, onConfirmed }) {
  const { api } = useRuntime();
  const showToast = useShowToast();
  const { control, handleSubmit, resetField, setFocus } = useForm({
    defaultValues: { email, code: '', password: '' },
    resolver: resetConfirmationResolver,
  });
  const submit = useAsyncAction(
    handleSubmit(async confirmation => {
      await api.confirmPasswordReset(confirmation);
      onConfirmed();
    }),
  );
  const resend = useAsyncAction(async () => {
    submit.clearError();
    await api.requestPasswordReset({ email });
    resetField('code');
    showToast({ message: 'New code sent. Use the one in the latest e-mail.' });
  });

  return (
    <>
      <Text role="heading" variant="screenTitle">
        Check your e-mail
      </Text>
      <Text color="textMuted">
        If <Text variant="bodyStrong">{email}</Text> has an account, we sent it a code that works
        for 15 minutes.
      </Text>
      <FormField
        control={control}
        name="code"
        label="6-digit code"
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} isNew onSubmitEditing={submit.run} />
      <AuthErrorNotice action={submit} />
      <Button label="Change password" isLoading={submit.isRunning} onPress={submit.run} />
      <View style={styles.links}>
        <Button
          label="Send a new code"
          variant="link"
          isCompact
          isLoading={resend.isRunning}
          onPress={resend.run}
        />
        <Button label="Change address" variant="link" isCompact onPress={onChangeEmail} />
      </View>
      <AuthErrorNotice action={resend} />
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
