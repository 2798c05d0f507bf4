import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column } from '@/components/layout/column';
import { Screen } from '@/components/layout/Screen';
import { SignInCard } from '@/components/sign-in/SignInCard';
import { WELCOME_WIDTH, WelcomeHero } from '@/components/sign-in/WelcomeHero';
import { TextButton } from '@/components/TextButton';
import { colors, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { hasUnexpiredCode } from '@/state/sign-in';

export function WelcomeScreen(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const page = useRef<ScrollView>(null);

  // Resumes code entry if the system terminated the app while the user was reading the message.
  useEffect(() => {
    if (navigation.isFocused() && hasUnexpiredCode()) navigation.navigate('Code');
  }, [navigation]);

  // The card is low on the page: bring its button into view along with its field.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => page.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  return (
    <Screen header={<View style={{ height: top, backgroundColor: colors.navy }} />}>
      {useIsFocused() && <StatusBar style="light" />}
      <ScrollView
        ref={page}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <WelcomeHero />
        <View style={[styles.lower, { paddingBottom: bottom + space.sm }]}>
          <SignInCard />
          <TextButton label={t('signIn.dataUse')} onPress={() => navigation.navigate('DataUse')} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  lower: {
    ...column,
    maxWidth: WELCOME_WIDTH,
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: -space.xxl,
  },
});
