import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useShowToast } from '../../context/ToastContext';
import { ResetConfirmationForm } from './ResetConfirmationForm';
import { ResetRequestForm } from './ResetRequestForm';

export function PasswordResetScreen({ navigation, route }) {
  const showToast = useShowToast();
  const [email, setEmail] = useState(route.params.email);
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showConfirmationForm(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  function returnToSignIn() {
    navigation.reset({ routes: [{ name: 'Welcome', params: { email } }] });
    showToast({ message: 'Password changed. Sign in with the new one.' });
  }

  return (
    <Screen header={<StackHeader />}>
      {isCodeSent ? (
        <ResetConfirmationForm
          email={email}
          onChangeEmail={() => setIsCodeSent(false)}
          onConfirmed={returnToSignIn}
        />
      ) : (
        <ResetRequestForm initialEmail={email} onCodeSent={showConfirmationForm} />
      )}
    </Screen>
  );
}
