import Mail from 'lucide-react-native/icons/mail';
import { FormField } from '../../components/FormField';

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label="E-mail"
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
