import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { QUOTAS, getResetDate } from '../../domain/subscription';
import { useNow } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { selectUsage } from '../../store/usage';

function describeReason(quotaName, usage) {
  if (!quotaName) {
    return 'Say more, plan more, with no limits';
  }
  const limit = usage?.[quotaName].limit ?? 'free';
  return `You've used this month's ${limit}\u00a0${QUOTAS[quotaName].noun}`;
}

/** Why the paywall opened. quotaName is the limit that was reached, if any. */
export function PaywallHeader({ quotaName, onClose }) {
  const store = useStore();
  const now = useNow();
  const { formatMonthDay } = useFormatters();
  // Read once, so that the text stays as it is while the sheet closes after an upgrade.
  const [usage] = useState(() => selectUsage(store.getState()));
  const resetDate = quotaName && usage ? getResetDate(usage, now) : null;

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="label" color="accent">
            Voice Do Pro
          </Text>
          <Text role="heading" variant="sheetTitle">
            {describeReason(quotaName, usage)}
          </Text>
        </View>
        <IconButton icon={X} label="Not now" onPress={onClose} />
      </View>
      <Text color="textMuted" style={styles.explanation}>
        {resetDate && `They reset on ${formatMonthDay(resetDate)}. `}
        Adding tasks and habits by hand is always free.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  titles: { flex: 1, gap: 4 },
  explanation: { marginTop: -8 },
});
