import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { QUOTAS } from '../../domain/subscription';

export function BenefitList() {
  return (
    <View style={styles.benefits}>
      {Object.values(QUOTAS).map(({ label }) => (
        <View key={label} style={styles.benefit}>
          <Icon icon={Check} color="accent" size={18} strokeWidth={2.5} />
          <Text variant="bodyStrong" style={styles.benefitText}>
            Unlimited {label.toLowerCase()}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 6, paddingBottom: 4 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  benefitText: { flex: 1 },
});
