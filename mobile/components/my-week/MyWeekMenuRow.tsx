import { useNavigation } from '@react-navigation/native';
import { capitalised } from '@relevo/domain/format';
import { DAY_PARTS, WHOLE_WEEK } from '@relevo/domain/week';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';
import type { Translate } from '@/locales';
import { MenuRow } from '../MenuRow';
import { getDayPartMask, getWeekdayMask, ISO_WEEKDAYS } from './week-masks';

function describeWeekMask(weekMask: number, t: Translate): string {
  if (weekMask === 0) return t('feed.myWeek.notSet');
  if (weekMask === WHOLE_WEEK) return t('feed.myWeek.anyTime');
  const weekdays = ISO_WEEKDAYS.filter((weekday) => (weekMask & getWeekdayMask(weekday)) !== 0);
  const parts = DAY_PARTS.filter((part) => (weekMask & getDayPartMask(part)) !== 0);
  const partNames = parts.map((part) => t(`feed.myWeek.partPlural.${part}`)).join(', ');
  return `${capitalised(partNames)} · ${t('feed.myWeek.dayCount', { count: weekdays.length })}`;
}

export function MyWeekMenuRow(): ReactNode {
  const { t } = useText();
  const { weekMask } = useMe();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={CalendarRange}
      tone="info"
      title={t('feed.myWeek.title')}
      status={describeWeekMask(weekMask, t)}
      onPress={() => navigation.navigate('MyWeek')}
    />
  );
}
