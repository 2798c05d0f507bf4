import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { CodeEntry } from '@/components/sign-in/CodeEntry';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { useSignInAttempt } from '@/state/sign-in';

export function CodeScreen(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const contact = useSignInAttempt((attempt) => attempt.contact);

  // Opened by its address, with no code on its way.
  useEffect(() => {
    if (!contact) navigation.reset({ routes: [{ name: 'Welcome' }] });
  }, [contact, navigation]);
  if (!contact) return null;

  const byEmail = contact.includes('@');
  return (
    <Screen white header={<StackHeader title={t('signIn.codeTitle')} />}>
      <Body>
        <View style={styles.content}>
          <View style={styles.heading}>
            <IconTile icon={byEmail ? MailCheck : MessageSquareText} size={64} />
            <Text variant="heading" centered>
              {t(byEmail ? 'signIn.checkEmail' : 'signIn.checkPhone')}
            </Text>
          </View>
          <CodeEntry contact={contact} />
        </View>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: space.lg },
  heading: { alignItems: 'center', gap: space.md, marginTop: space.sm },
});
