import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';

/** A small heading over a card of rows. */
export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="accent" style={styles.title}>
        {title}
      </Text>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: 4 },
  title: { paddingLeft: 2 },
});
