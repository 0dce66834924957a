import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';

/** The icon, headline and summary at the top of a settings screen. */
export function FeatureIntro({ icon, title, message }) {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} size={52} />
      <Text role="heading" aria-live="polite" variant="sheetTitle" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 4, paddingHorizontal: 2, paddingVertical: 8 },
  title: { marginTop: 10 },
});
