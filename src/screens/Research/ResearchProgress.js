import Globe from 'lucide-react-native/icons/globe';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';

export function ResearchProgress({ hasSkeleton }) {
  return (
    <>
      <Card style={styles.card}>
        <IconTile icon={Globe} />
        <View style={styles.texts}>
          <Text aria-live="polite" variant="row">
            Searching and writing your steps
          </Text>
          <Text variant="detail" color="textMuted">
            This can take a minute. Feel free to leave: the result will be here when you're back.
          </Text>
        </View>
      </Card>
      {hasSkeleton && <SkeletonRows label="Research in progress" />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
