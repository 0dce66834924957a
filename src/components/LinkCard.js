import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card that opens a feature: an icon tile, a title over its detail, and a chevron. */
export function LinkCard({ icon, title, detail, onPress }) {
  return (
    <Touchable aria-label={`${title}, ${detail}`} onPress={onPress}>
      <Card style={styles.card}>
        <IconTile icon={icon} />
        <View style={styles.labels}>
          <Text variant="row">{title}</Text>
          <Text variant="detail" color="textMuted">
            {detail}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="control" size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1 },
});
