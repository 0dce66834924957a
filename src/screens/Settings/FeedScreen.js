import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { useShowToast } from '../../context/ToastContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { radii } from '../../theme/metrics';
import { describeError } from '../../utils/describeError';

export function FeedScreen() {
  const styles = useStyles();
  const { api, adapters } = useRuntime();
  const showToast = useShowToast();
  const [url, setUrl] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const loading = useAsyncAction(async () => setUrl((await api.getFeedLink()).url));
  const loadLink = useEffectEvent(() => loading.run());
  useEffect(() => {
    loadLink();
  }, []);

  const regeneration = useAsyncAction(async () => {
    setUrl((await api.regenerateFeedLink()).url);
    setIsConfirming(false);
    showToast({ message: 'New link ready. The old one no longer works.' });
  });

  function cancelRegeneration() {
    if (regeneration.isRunning) {
      return;
    }
    setIsConfirming(false);
    if (regeneration.error) {
      // A request whose answer was lost may still have replaced the link.
      regeneration.clearError();
      setUrl(null);
      loading.run();
    }
  }

  function copyLink() {
    adapters.sharing.copyText(url);
    showToast({ message: 'Link copied' });
  }

  return (
    <Screen
      header={<StackHeader title="Calendar feed" />}
      footer={
        <>
          <Button label="Copy link" icon={Copy} disabled={!url} onPress={copyLink} />
          <Button
            label="Regenerate link"
            variant="dangerLink"
            disabled={!url}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <IconTile icon={CalendarSync} size={56} />
      <Text variant="sheetTitle">See your plan in any calendar</Text>
      <Text color="textMuted">
        Copy this private link, then add it in your calendar app as a subscription (sometimes called
        “From URL”). It shows the plans you accept for the next 30 days.
      </Text>
      {loading.error ? (
        <Notice
          tone="danger"
          message={describeError(loading.error)}
          actionLabel="Retry"
          onAction={loading.run}
        />
      ) : (
        <View style={styles.link}>
          <FeedLink url={url} />
        </View>
      )}
      <RowGroup>
        <Row
          icon={Eye}
          label="Keep the link to yourself"
          detail="Anyone with the link can read the titles and times in your plans."
        />
        <Row
          icon={Hourglass}
          label="Changes take a while"
          detail="Calendar apps refresh at their own pace, some only once a day."
        />
      </RowGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Regenerate the link?"
        message="The current link stops working at once. Calendars that use it will need the new one."
        confirmLabel="Regenerate"
        isDestructive
        isLoading={regeneration.isRunning}
        errorMessage={regeneration.error && describeError(regeneration.error)}
        onConfirm={regeneration.run}
        onCancel={cancelRegeneration}
      />
    </Screen>
  );
}

function FeedLink({ url }) {
  const { colors } = useTheme();
  return url ? (
    <Text selectable variant="detail" numberOfLines={1} ellipsizeMode="middle">
      {url}
    </Text>
  ) : (
    <ActivityIndicator aria-label="Loading the link" color={colors.accent} />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  link: {
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
}));
