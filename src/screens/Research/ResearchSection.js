import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../hooks/createStyleHook';
import { radii } from '../../theme/metrics';

const MARKER_SIZE = 22;

/** A card with a bulleted or numbered list. emptyText stands in for a list without items. */
export function ResearchSection({
  icon,
  iconColor = 'accent',
  title,
  items,
  emptyText,
  isNumbered = false,
}) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.marker}>
          <Icon icon={icon} color={iconColor} size={19} />
        </View>
        <Text role="heading" variant="section" style={styles.text}>
          {title}
        </Text>
      </View>
      {items.length === 0 && <Text color="textMuted">{emptyText}</Text>}
      {items.map((item, index) => (
        <View key={index} accessible style={styles.item}>
          {isNumbered ? (
            <View style={[styles.marker, styles.number]}>
              <Text variant="detailStrong" color="accent">
                {index + 1}
              </Text>
            </View>
          ) : (
            <View style={styles.marker}>
              <View style={styles.bullet} />
            </View>
          )}
          <Text selectable style={styles.text}>
            {item}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: { paddingHorizontal: 2, borderRadius: radii.round, backgroundColor: colors.accentTint },
  bullet: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.control },
  text: { flex: 1 },
}));
