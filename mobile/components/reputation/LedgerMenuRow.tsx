import { useNavigation } from '@react-navigation/native';
import { formatInstant } from '@relevo/domain/format';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useLedger } from '@/hooks/useLedger';
import { itemsOf } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';
import { MenuRow } from '../MenuRow';
import { formatReliabilityChange } from './format-change';

export function LedgerMenuRow(): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  // A shift completed at the maximum reliability has a change of 0.
  const latestEntry = itemsOf(useLedger().data).find((entry) => entry.change !== 0);
  const status = latestEntry
    ? t('reputation.menu.latestChange', {
        change: formatReliabilityChange(latestEntry.change),
        date: formatInstant(latestEntry.createdAt, latestEntry.timeZone, 'monthDay', locale),
      })
    : t('reputation.menu.ledgerHint');
  return (
    <MenuRow
      icon={History}
      tone="warning"
      title={t('reputation.ledger.title')}
      status={status}
      onPress={() => navigation.navigate('Ledger')}
    />
  );
}
