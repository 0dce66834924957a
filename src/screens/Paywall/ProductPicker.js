import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { computeYearlySavingPercent } from '../../domain/subscription';
import { createStyleHook } from '../../hooks/createStyleHook';
import { radii } from '../../theme/metrics';

const TITLES_BY_PERIOD = { year: 'Yearly', month: 'Monthly' };

/** Shows two placeholders while products is null. */
export function ProductPicker({ products, selectedProduct, onSelect }) {
  const styles = useStyles();

  if (!products) {
    return (
      <View accessible role="progressbar" aria-label="Loading prices" style={styles.options}>
        <View style={[styles.option, styles.placeholder]} />
        <View style={[styles.option, styles.placeholder]} />
      </View>
    );
  }

  const savingPercent = computeYearlySavingPercent(products);
  return (
    <View role="radiogroup" aria-label="Subscription" style={styles.options}>
      {products.map(product => (
        <ProductOption
          key={product.id}
          product={product}
          savingPercent={product.period === 'year' ? savingPercent : 0}
          isSelected={product === selectedProduct}
          onPress={() => onSelect(product)}
        />
      ))}
    </View>
  );
}

function ProductOption({ product: { period, displayPrice }, savingPercent, isSelected, onPress }) {
  const styles = useStyles();
  const title = TITLES_BY_PERIOD[period];
  const detail = savingPercent > 0 ? `Save ${savingPercent}%` : 'Cancel any time';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}, ${displayPrice} a ${period}, ${detail}`}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && <Icon icon={Check} color="onAccent" size={14} strokeWidth={3} />}
      </View>
      <View style={styles.texts}>
        <View>
          <Text variant="row">{title}</Text>
          <Text variant="detail" color={savingPercent > 0 ? 'accent' : 'textMuted'}>
            {detail}
          </Text>
        </View>
        <Text variant="button">
          {displayPrice} / {period}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  options: { gap: 8 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 68,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  placeholder: { borderColor: colors.inset, backgroundColor: colors.inset },
  radio: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.control,
    borderRadius: radii.round,
  },
  selectedRadio: { borderColor: colors.accent, backgroundColor: colors.accent },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
  },
}));
