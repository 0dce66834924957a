import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';

/** In a shorter window, the full size would push the sign-up link off the screen. */
const MIN_FULL_SIZE_HEIGHT = 780;

export function WelcomeHero() {
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  const headlineStyle = !isCompact && styles.largeHeadline;

  return (
    <View style={[styles.hero, !isCompact && styles.largeHero]}>
      <Logo size={isCompact ? 56 : 76} />
      <Text role="heading" variant="screenTitle" align="center" style={headlineStyle}>
        Say it.{isCompact ? ' ' : '\n'}
        <Text variant="screenTitle" color="accent" style={headlineStyle}>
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
  hero: { alignItems: 'center', gap: 8, paddingBottom: 4 },
  largeHero: { gap: 12, paddingTop: 28, paddingBottom: 16 },
  largeHeadline: { fontSize: 32, lineHeight: 38 },
  tagline: { maxWidth: 270 },
});
