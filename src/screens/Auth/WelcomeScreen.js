import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useLegalLinks } from '../../hooks/useLegalLinks';
import { selectIsSessionExpired, selectUser } from '../../store/session';
import { CredentialsForm } from './CredentialsForm';
import { PlatformSignIn } from './PlatformSignIn';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { WelcomeHero } from './WelcomeHero';

const SESSION_EXPIRED_MESSAGE =
  'You were signed out. Sign in to the same account to keep any changes that are only on this phone.';

export function WelcomeScreen({ route }) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const expiredUser = useSelector(selectUser);
  const legalLinks = useLegalLinks();
  const expiredEmail = expiredUser?.authProvider === 'email' ? expiredUser.email : '';

  return (
    <Screen contentStyle={styles.content}>
      {/* Hidden while typing, so that the whole form fits above the keyboard. */}
      <View style={[styles.introduction, isKeyboardVisible && styles.hidden]}>
        <WelcomeHero />
        {isSessionExpired && <Notice message={SESSION_EXPIRED_MESSAGE} />}
        <PlatformSignIn />
      </View>
      <CredentialsForm initialEmail={route.params?.email ?? expiredEmail} />
      <View style={styles.legalLinks}>
        {legalLinks.map(({ label, open }) => (
          <Button
            key={label}
            role="link"
            label={label}
            variant="mutedLink"
            isCompact
            onPress={open}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 22, paddingTop: 12, paddingBottom: 0 },
  introduction: { gap: 12 },
  hidden: { display: 'none' },
  legalLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 16,
    marginTop: 'auto',
  },
});
