import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { StatusLine } from '../../components/StatusLine';
import { isCaptureUnfinished, selectCaptures } from '../../store/captures';
import { GUTTER } from '../../theme/metrics';
import { CaptureCard } from './CaptureCard';

export function CaptureStrip() {
  const navigation = useNavigation();
  const captures = useSelector(selectCaptures);
  if (captures.length === 0) {
    return null;
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {captures.map(capture => (
          <CaptureCard
            key={capture.id}
            capture={capture}
            onPress={() => navigation.navigate('Capture', { captureId: capture.id })}
          />
        ))}
      </ScrollView>
      {captures.some(isCaptureUnfinished) && (
        <StatusLine icon={BellOff} message="Reminders in unfinished notes aren't set yet." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
});
