import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AuthErrorNotice } from './AuthErrorNotice';
import { EmailField } from './EmailField';
import { resetRequestResolver } from './formResolvers';

export function ResetRequestForm({ initialEmail, onCodeSent }) {
  const { api } = useRuntime();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: resetRequestResolver,
  });
  const submit = useAsyncAction(
    handleSubmit(async ({ email }) => {
      await api.requestPasswordReset({ email });
      onCodeSent(email);
    }),
  );

  return (
    <>
      <Text role="heading" variant="screenTitle">
        Reset your password
      </Text>
      <Text color="textMuted">Enter your account's e-mail address and we'll send you a code.</Text>
      <EmailField control={control} autoFocus returnKeyType="send" onSubmitEditing={submit.run} />
      <AuthErrorNotice action={submit} />
      <Button label="Send code" isLoading={submit.isRunning} onPress={submit.run} />
      <Button
        label="I already have a code"
        variant="link"
        isCompact
        onPress={handleSubmit(({ email }) => onCodeSent(email))}
      />
    </>
  );
}
