import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { signIn, signUp } from '../../store/session';
import { TOUCH_TARGET } from '../../theme/metrics';
import { AuthErrorNotice } from './AuthErrorNotice';
import { EmailField } from './EmailField';
import { signInResolver, signUpResolver } from './formResolvers';
import { PasswordField } from './PasswordField';

const SIGN_IN_MODE = {
  resolver: signInResolver,
  startSession: signIn,
  submitLabel: 'Sign in',
  switchPrompt: 'New here?',
  switchLabel: 'Create an account',
};

const SIGN_UP_MODE = {
  resolver: signUpResolver,
  startSession: signUp,
  submitLabel: 'Create account',
  switchPrompt: 'Have an account?',
  switchLabel: 'Sign in',
};

/** Sign-in and sign-up with an e-mail address. Switching between them keeps what was typed. */
export function CredentialsForm({ initialEmail }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isSignUp, setIsSignUp] = useState(false);
  const mode = isSignUp ? SIGN_UP_MODE : SIGN_IN_MODE;
  const { control, clearErrors, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: { email: initialEmail, password: '' },
    resolver: mode.resolver,
  });
  const submit = useAsyncAction(
    handleSubmit(credentials => dispatch(mode.startSession(credentials))),
  );

  function switchMode() {
    setIsSignUp(!isSignUp);
    clearErrors();
    submit.clearError();
  }

  const isEmailTaken = submit.error?.code === 'email_taken';

  return (
    <>
      <Card style={[styles.card, !isSignUp && styles.cardWithLink]}>
        <EmailField
          control={control}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField control={control} isNew={isSignUp} onSubmitEditing={submit.run} />
        <AuthErrorNotice
          action={submit}
          {...(isEmailTaken && { actionLabel: 'Sign in instead', onAction: switchMode })}
        />
        <Button label={mode.submitLabel} isLoading={submit.isRunning} onPress={submit.run} />
        {!isSignUp && (
          <Button
            label="Forgot password"
            variant="link"
            isCompact
            onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
            style={styles.link}
          />
        )}
      </Card>
      <Touchable onPress={switchMode} style={styles.modeSwitch}>
        <Text color="textMuted" align="center">
          {mode.switchPrompt}{' '}
          <Text variant="bodyStrong" color="accent">
            {mode.switchLabel}
          </Text>
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16 },
  cardWithLink: { paddingBottom: 6 },
  link: { marginTop: -6 },
  modeSwitch: { justifyContent: 'center', minHeight: TOUCH_TARGET },
});
