import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header of a pushed screen: a back button, an optional title, and buttons as children. */
export function StackHeader({ title, backIcon = ChevronLeft, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={backIcon} label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="section" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  title: { flex: 1 },
});
