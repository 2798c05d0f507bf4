import { useNavigation } from '@react-navigation/native';
import type { OpsShift } from '@relevo/domain/api/ops-shifts';
import { findEditError, isBookingActive, isShiftActive } from '@relevo/domain/shift-edit';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { refreshTopics } from '@/state/query-client';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { HistoryList } from '../history/HistoryList';
import { Body } from '../layout/Body';
import { Footer } from '../layout/Footer';
import { Row } from '../layout/Row';
import { SectionTitle } from '../SectionTitle';
import { ToolbarButton } from '../ToolbarButton';
import { CancelShiftDialog } from './CancelShiftDialog';
import { RosterMessageDialog } from './RosterMessageDialog';
import { ShiftFillCard } from './ShiftFillCard';
import { ShiftRoster } from './ShiftRoster';
import { ShiftTermsList } from './ShiftTermsList';

export function OpsShiftContent({ shift }: { shift: OpsShift }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const nowMs = useNow();
  const [openDialog, setOpenDialog] = useState<'cancel' | 'message'>();
  const isEditable = findEditError(shift, shift.roster, nowMs) === null;
  const closeDialog = (): void => setOpenDialog(undefined);

  return (
    <>
      <Body onRefresh={() => refreshTopics('ops-shifts', 'ops-history')}>
        <ShiftFillCard shift={shift} nowMs={nowMs} />
        {shift.cancelReason !== null && (
          <Callout tone="warning" icon={CalendarX} title={t('opsShifts.detail.cancelReason')}>
            {shift.cancelReason}
          </Callout>
        )}
        <Row wrap>
          {isEditable && (
            <ToolbarButton
              icon={Pencil}
              label={t('opsShifts.edit')}
              onPress={() => navigation.navigate('OpsPostShift', { editId: shift.id })}
            />
          )}
          <ToolbarButton
            icon={Copy}
            label={t('opsShifts.duplicate')}
            onPress={() => navigation.navigate('OpsPostShift', { copyId: shift.id })}
          />
          {isShiftActive(shift) && (
            <ToolbarButton
              variant="redTinted"
              label={t('opsShifts.cancel.action')}
              onPress={() => setOpenDialog('cancel')}
            />
          )}
        </Row>
        <ShiftRoster shift={shift} nowMs={nowMs} />
        <SectionTitle>{t('opsShifts.detail.terms')}</SectionTitle>
        <ShiftTermsList shift={shift} />
        <HistoryList shiftId={shift.id} />
      </Body>
      {shift.roster.some(isBookingActive) && (
        <Footer>
          <Button
            icon={MessageSquare}
            label={t('opsShifts.message.action')}
            onPress={() => setOpenDialog('message')}
          />
        </Footer>
      )}
      {openDialog === 'cancel' && <CancelShiftDialog shift={shift} onClose={closeDialog} />}
      {openDialog === 'message' && <RosterMessageDialog shiftId={shift.id} onClose={closeDialog} />}
    </>
  );
}
