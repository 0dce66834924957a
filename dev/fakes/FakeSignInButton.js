import { Pressable, StyleSheet, Text } from 'react-native';
import Apple from 'lucide-react-native/icons/apple';
import CircleUser from 'lucide-react-native/icons/circle-user';

const PROVIDERS = {
  apple: { label: 'Continue with Apple', Icon: Apple },
  google: { label: 'Continue with Google', Icon: CircleUser },
};

/** Stands in for the provider's own button, with a generic icon instead of its logo. */
export function FakeSignInButton({ provider, onPress, isDark }) {
  const { label, Icon } = PROVIDERS[provider];
  const [backgroundColor, color] = isDark ? ['white', 'black'] : ['black', 'white'];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      <Icon color={color} fill={provider === 'apple' ? color : 'none'} size={19} />
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: 14,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: 52,
  },
  label: { fontSize: 17, fontWeight: '600' },
  pressed: { opacity: 0.75 },
});
