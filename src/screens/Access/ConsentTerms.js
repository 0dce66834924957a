import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { selectUser } from '../../store/session';

/** What the AI features send, and to whom. */
export function ConsentTerms() {
  const providerName = useSelector(state => selectUser(state)?.aiProviderName);
  const recipient = providerName
    ? `${providerName}, an outside AI service`
    : 'an outside AI service';

  return (
    <View style={styles.terms}>
      <Term
        icon={Send}
        title="What is sent"
        text={`Your memo text, audio and local time go to ${recipient}. Plans and research send task details too, and research looks the task's title up on the web.`}
      />
      <Term
        icon={Trash2}
        title="Audio is not kept"
        text="Each recording is deleted once it is written out."
      />
      <Term
        icon={ShieldCheck}
        title="You stay in charge"
        text="No ads, no tracking, and calendar titles stay on your phone. Turn this off in Settings."
      />
    </View>
  );
}

function Term({ icon, title, text }) {
  return (
    <View style={styles.term}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="textMuted">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { gap: 16, paddingVertical: 4 },
  term: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1 },
});
