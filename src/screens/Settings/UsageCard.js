import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAiAccess } from '../../context/AiAccessContext';
import { QUOTAS, getResetDate } from '../../domain/subscription';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useNow } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { selectIsPro } from '../../store/billing';
import { selectUsage } from '../../store/usage';
import { radii } from '../../theme/metrics';
import { RestoreButton } from '../Paywall/RestoreButton';
import { usePurchaseActions } from '../Paywall/usePurchaseActions';

/** This month's usage, with the upgrade or the subscription. */
export function UsageCard() {
  const now = useNow();
  const usage = useSelector(selectUsage);
  const isPro = useSelector(selectIsPro);
  const actions = usePurchaseActions();
  const resetDate = usage && getResetDate(usage, now);
  const quotas = Object.entries(QUOTAS).map(([quotaName, { label }]) => ({
    label,
    limit: usage?.[quotaName].limit,
    // Without a reset date, the last known counts are those of an earlier month.
    usedCount: usage && (resetDate ? usage[quotaName].used : 0),
  }));

  return isPro ? (
    <ProCard quotas={quotas} appStore={actions.appStore} />
  ) : (
    <FreeCard quotas={quotas} resetDate={resetDate} actions={actions} />
  );
}

function FreeCard({ quotas, resetDate, actions }) {
  const styles = useStyles();
  const { showPaywall } = useAiAccess();
  const { formatMonthDay } = useFormatters();

  function openPaywall() {
    actions.clearAttempt();
    showPaywall();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text role="heading" variant="section">
          This month
        </Text>
        {resetDate && (
          <Text variant="detail" color="textMuted">
            Resets {formatMonthDay(resetDate)}
          </Text>
        )}
      </View>
      {quotas.map(quota => (
        <QuotaMeter key={quota.label} {...quota} />
      ))}
      {actions.notice && <Notice {...actions.notice} />}
      <View>
        <Button label="Upgrade to Pro" variant="tinted" onPress={openPaywall} />
        <RestoreButton actions={actions} />
      </View>
    </Card>
  );
}

function QuotaMeter({ label, usedCount, limit }) {
  const styles = useStyles();
  const value = limit ? `${usedCount} of ${limit}` : 'Checking…';
  const usedFraction = limit ? Math.min(usedCount / limit, 1) : 0;
  const isExhausted = usedFraction === 1;

  return (
    <View accessible role="progressbar" aria-label={`${label}, ${value}`} style={styles.meter}>
      <View style={styles.line}>
        <Text variant="detailStrong">{label}</Text>
        <Text variant="detail" color={isExhausted ? 'warning' : 'textMuted'}>
          {value}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            isExhausted && styles.exhaustedFill,
            { width: `${usedFraction * 100}%` },
          ]}
        />
      </View>
    </View>
  );
}

function ProCard({ quotas, appStore }) {
  const styles = useStyles();
  const openUrl = useOpenUrl();

  return (
    <Card style={styles.card}>
      <View style={styles.proHeading}>
        <IconTile icon={Sparkles} size={44} />
        <View style={styles.proTitles}>
          <Text role="heading" variant="section">
            Voice Do Pro
          </Text>
          <Text variant="detail" color="textMuted">
            No limits. So far this month:
          </Text>
        </View>
      </View>
      <View style={styles.totals}>
        {quotas.map(({ label, usedCount }) => (
          <View key={label} accessible style={styles.total}>
            <Text variant="sheetTitle">{usedCount ?? '–'}</Text>
            <Text variant="detail" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Button
        role="link"
        label="Manage subscription"
        icon={ArrowUpRight}
        variant="link"
        onPress={() => openUrl(appStore.subscriptionsUrl)}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: 12, padding: 16, paddingBottom: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  meter: { gap: 6 },
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.accentGraphic },
  exhaustedFill: { backgroundColor: colors.priorityMedium },
  proHeading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  proTitles: { flex: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: -8 },
  total: {
    flexGrow: 1,
    alignItems: 'center',
    padding: 8,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
}));
