import { useFocusEffect } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useCallback } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { GUTTER } from '../../theme/metrics';

/** Replaces the Tasks header during a search. Android's back button calls onClose. */
export function SearchHeader({ query, onChangeQuery, onClose }) {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View style={styles.header}>
      <TextField
        label="Search tasks"
        icon={Search}
        role="searchbox"
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        value={query}
        onChangeText={onChangeQuery}
        style={styles.field}
      />
      <Button label="Cancel" variant="link" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 7,
  },
  field: { flex: 1 },
});
