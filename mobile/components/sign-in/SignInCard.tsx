import { useNavigation } from '@react-navigation/native';
import { checkEmail } from '@relevo/domain/fields/email';
import { textRule } from '@relevo/domain/fields/text';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space } from '@/constants/theme';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { usePhoneOffered } from '@/hooks/usePhoneOffered';
import { useRuledForm } from '@/hooks/useRuledForm';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { Card } from '../Card';
import { FormError } from '../form/FormError';
import { Segmented } from '../form/Segmented';
import { TextField } from '../form/TextField';
import { Text } from '../Text';

const INPUTS = {
  phone: { icon: Smartphone, inputMode: 'tel', autoComplete: 'tel' },
  email: { icon: Mail, inputMode: 'email', autoComplete: 'email' },
} as const;

type SignInMethod = keyof typeof INPUTS;

// The server judges the number itself, which keeps the world's numbering plans out of the app's download.
const checkPhoneGiven = textRule({
  max: 40,
  required: { en: 'Enter your mobile number.', es: 'Escribe tu número de celular.' },
});

function ContactForm({ method }: { method: SignInMethod }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const codeRequest = useCodeRequest();
  const form = useRuledForm({
    defaults: { contact: '' },
    rules: { contact: method === 'email' ? checkEmail : checkPhoneGiven },
    onSubmit: ({ contact }) => codeRequest.mutateAsync(contact).then(() => navigation.navigate('Code')),
  });

  return (
    <>
      <TextField
        {...form.field('contact')}
        {...INPUTS[method]}
        label={t(`signIn.${method}Label`)}
        placeholder={method === 'email' ? t('signIn.emailExample') : '(312) 555-0100'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <FormError error={form.error} />
      <Button
        label={t(form.error ? 'common.retry' : 'common.continue')}
        note={t('signIn.noPassword')}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
}

export function SignInCard(): ReactNode {
  const { t } = useText();
  const phoneOffered = usePhoneOffered();
  const [method, setMethod] = useState<SignInMethod>('email');

  return (
    <Card style={styles.card}>
      <Text variant="barTitle" role="heading" aria-level={2}>
        {t('signIn.title')}
      </Text>
      {phoneOffered && (
        <Segmented
          label={t('signIn.method')}
          options={(['phone', 'email'] as const).map((value) => ({ value, label: t(`signIn.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
      )}
      <ContactForm key={method} method={method} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.xl, borderRadius: radii.card } });
