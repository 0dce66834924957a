import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLegalLinks } from '../../hooks/useLegalLinks';
import { selectIsSessionExpired, selectUser } from '../../store/session';
import { CredentialsForm } from './CredentialsForm';
import { PlatformSignIn } from './PlatformSignIn';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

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
        <Hero />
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

function Hero() {
  return (
    <View style={styles.hero}>
      <Logo />
      <Text role="heading" variant="screenTitle" align="center" style={styles.headline}>
        Say it.{'\n'}
        <Text variant="screenTitle" color="accent" style={styles.headline}>
          Then do it.
        </Text>
      </Text>
      <Text color="textMuted" align="center" style={styles.tagline}>
        Voice Do turns what's on your mind into tasks and a plan for the day.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 22, paddingTop: 12, paddingBottom: 0 },
  introduction: { gap: 12 },
  hidden: { display: 'none' },
  hero: { alignItems: 'center', gap: 12, paddingTop: 28, paddingBottom: 16 },
  headline: { fontSize: 32, lineHeight: 38 },
  tagline: { maxWidth: 270 },
  legalLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 16,
    marginTop: 'auto',
  },
});
