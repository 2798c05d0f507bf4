import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { EmptyState } from '../states/EmptyState';
import { PostShiftButton } from './PostShiftButton';

export function NoUpcomingShifts(): ReactNode {
  const { t } = useText();
  return (
    <EmptyState
      icon={CalendarPlus}
      title={t('opsShifts.list.emptyTitle')}
      body={t('opsShifts.list.emptyBody')}
    >
      <PostShiftButton />
    </EmptyState>
  );
}
