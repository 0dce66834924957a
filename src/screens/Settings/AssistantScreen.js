import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAiAccess } from '../../context/AiAccessContext';
import { useAdapters } from '../../context/RuntimeContext';
import { useShowToast } from '../../context/ToastContext';
import { selectHasAiConsent } from '../../store/session';
import { ASSISTANT_GUIDES } from './assistantGuides';
import { FeatureIntro } from './FeatureIntro';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function AssistantScreen() {
  const { device, sharing } = useAdapters();
  const { showConsent } = useAiAccess();
  const showToast = useShowToast();
  const hasConsent = useSelector(selectHasAiConsent);
  const { title, message, shortcutsUrl, sections } = ASSISTANT_GUIDES[device.platform];

  const openShortcuts = () =>
    sharing
      .openUrl(shortcutsUrl)
      .catch(() => showToast({ message: 'Get Shortcuts from the App Store, then try again.' }));

  return (
    <Screen
      header={<StackHeader title="Voice assistant" />}
      footer={shortcutsUrl && <Button label="Open Shortcuts" onPress={openShortcuts} />}
    >
      <FeatureIntro icon={AudioLines} title={title} message={message} />
      {!hasConsent && (
        <Notice
          tone="warning"
          message="AI features are off, so notes can't become tasks yet."
          actionLabel="Turn on"
          onAction={showConsent}
        />
      )}
      {sections.map(section => (
        <SettingsSection key={section.title} title={section.title}>
          {section.rows.map(row => (
            <SettingsRow key={row.label} hasChevron={false} {...row} />
          ))}
        </SettingsSection>
      ))}
    </Screen>
  );
}
