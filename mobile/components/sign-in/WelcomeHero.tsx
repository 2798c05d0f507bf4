import { LOCALES } from '@relevo/domain/wording';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useText } from '@/hooks/useText';
import { chooseLanguage } from '@/state/language';
import { BrandMark } from '../BrandMark';
import { Segmented } from '../form/Segmented';
import { Row } from '../layout/Row';
import { Text } from '../Text';

export const WELCOME_WIDTH = 480;

const PROMISES = [
  { icon: MapPin, text: 'signIn.nearby' },
  { icon: Zap, text: 'signIn.oneTap' },
  { icon: Wallet, text: 'signIn.paidSoon' },
] as const;

const LANGUAGES = LOCALES.map((value) => ({ value, label: value.toUpperCase() }));

export function WelcomeHero(): ReactNode {
  const { t, locale } = useText();
  const size = useLayout().narrow ? 'heading' : 'hero';
  return (
    <View style={styles.band}>
      <View style={styles.content}>
        <Row gap={space.md}>
          <BrandMark />
          <Text variant="amount" color={colors.card} style={styles.grows}>
            Relevo
          </Text>
          <View style={styles.languages}>
            <Segmented
              onNavy
              label={t('common.language')}
              options={LANGUAGES}
              value={locale}
              onChange={chooseLanguage}
            />
          </View>
        </Row>
        <Text variant={size} role="heading" color={colors.card}>
          {`${t('signIn.headline')}\n`}
          <Text variant={size} color={colors.money}>
            {t('signIn.headlineAccent')}
          </Text>
        </Text>
        <View style={styles.promises}>
          {PROMISES.map(({ icon: Icon, text }) => (
            <Row key={text} gap={space.md}>
              <Icon size={20} color={colors.money} />
              <Text variant={size === 'hero' ? 'input' : 'body'} color={colors.navyTint} style={styles.grows}>
                {t(text)}
              </Text>
            </Row>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingBottom: space.xxxl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.navy,
  },
  content: {
    width: '100%',
    maxWidth: WELCOME_WIDTH,
    alignSelf: 'center',
    gap: space.xxl,
    padding: space.xxl,
  },
  grows: { flex: 1 },
  languages: { width: 104 },
  promises: { gap: space.md },
});
