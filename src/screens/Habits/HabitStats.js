import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

function Stat({ icon, iconColor, label, value }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
      <View style={styles.value}>
        <Icon icon={icon} color={iconColor} size={18} />
        <Text variant="sheetTitle" maxFontSizeMultiplier={1.4}>
          {value}
        </Text>
      </View>
      <Text variant="detail" color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

export function HabitStats({ history: { streak, bestStreak, checkedDates } }) {
  return (
    <Card style={styles.card}>
      <Stat icon={Flame} iconColor="warning" label="Streak" value={streak} />
      <Stat icon={Trophy} iconColor="accent" label="Best streak" value={bestStreak} />
      <Stat icon={CircleCheck} iconColor="accent" label="Times done" value={checkedDates.length} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 6 },
  stat: { flex: 1, alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
