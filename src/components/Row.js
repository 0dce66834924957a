import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a RowGroup. It is a button when onPress is given. accessory follows the value. */
export function Row({
  icon,
  iconColor = 'textMuted',
  label,
  labelColor = 'text',
  detail,
  value,
  valueColor = 'textMuted',
  hasChevron = false,
  accessory,
  onPress,
  ...props
}) {
  const content = (
    <>
      <Icon icon={icon} color={iconColor} size={22} />
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text variant="row" color={labelColor} style={styles.label}>
            {label}
          </Text>
          {detail ? (
            <Text variant="detail" color="textMuted">
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="bodyStrong" color={valueColor}>
            {value}
          </Text>
        ) : null}
      </View>
      {accessory}
      {hasChevron && <Icon icon={ChevronRight} color="control" size={18} />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const accessibleName = [label, detail, value].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  // A value that does not fit beside the label moves below it.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  labels: { flexGrow: 1, flexShrink: 1 },
  label: { fontWeight: '500' },
});
