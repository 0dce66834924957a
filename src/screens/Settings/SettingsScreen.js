import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Rss from 'lucide-react-native/icons/rss';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useLegalLinks } from '../../hooks/useLegalLinks';
import { selectIsPro } from '../../store/billing';
import { selectHasAiConsent, selectUser } from '../../store/session';
import { AppearanceRow } from './AppearanceRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { ExportRow } from './ExportRow';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';
import { SignOutRow } from './SignOutRow';
import { UsageCard } from './UsageCard';
import { WorkingHoursRow } from './WorkingHoursRow';

export function SettingsScreen({ navigation }) {
  const user = useSelector(selectUser);
  const hasConsent = useSelector(selectHasAiConsent);
  const isPro = useSelector(selectIsPro);
  const legalLinks = useLegalLinks();

  return (
    <Screen header={<TabHeader label={isPro ? 'Pro plan' : 'Free plan'} title="Settings" />}>
      <UsageCard />
      <SettingsSection title="Planning">
        <WorkingHoursRow start={user.workStart} end={user.workEnd} />
        <SettingsRow icon={Rss} label="Calendar feed" onPress={() => navigation.navigate('Feed')} />
      </SettingsSection>
      <SettingsSection title="Capture">
        <SettingsRow
          icon={AudioLines}
          label="Voice assistant shortcut"
          onPress={() => navigation.navigate('Assistant')}
        />
        <SettingsRow
          icon={Sparkles}
          label="AI features"
          value={hasConsent ? 'On' : 'Off'}
          onPress={() => navigation.navigate('AiFeatures')}
        />
      </SettingsSection>
      <SettingsSection title="App">
        <AppearanceRow />
        {legalLinks.map(({ label, open }) => (
          <SettingsRow
            key={label}
            role="link"
            icon={FileText}
            label={label}
            hasChevron={false}
            accessory={<Icon icon={ExternalLink} color="control" size={18} />}
            onPress={open}
          />
        ))}
      </SettingsSection>
      <SettingsSection title="Account">
        <SettingsRow
          icon={CircleUser}
          label={user.authProvider === 'email' ? 'Signed in as' : 'Signed in with a device account'}
          detail={user.email}
          hasChevron={false}
        />
        <ExportRow />
        <SignOutRow />
        <DeleteAccountRow />
      </SettingsSection>
    </Screen>
  );
}
