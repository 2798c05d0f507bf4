import { useIsFocused } from '@react-navigation/native';
import type { Shift } from '@relevo/domain/api/shift';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/hooks/useText';
import { useWaitlistEntries } from '@/hooks/useWaitlist';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { Footer } from '../layout/Footer';
import { Row } from '../layout/Row';
import { JustFilledSheet } from './JustFilledSheet';
import { LeaveWaitlistDialog } from './LeaveWaitlistDialog';
import { WaitlistPosition } from './WaitlistPosition';

interface Props {
  shift: Shift;
  /** The localized message of the `full` error. */
  message: string;
}

/** Opens the just-filled sheet on mount, unless the worker is offline or already on the waitlist. */
export function FullShiftFooter({ shift, message }: Props): ReactNode {
  const { t } = useText();
  const isOffline = useOffline();
  const isFocused = useIsFocused();
  const { data: entries } = useWaitlistEntries();
  const entry = entries?.find((candidate) => candidate.shift.id === shift.id);
  const [overlay, setOverlay] = useState<'sheet' | 'leaveDialog' | null>(entry || isOffline ? null : 'sheet');
  const openSheet = (): void => setOverlay('sheet');
  const closeOverlay = (): void => setOverlay(null);

  return (
    <>
      {entry ? (
        <Footer>
          <WaitlistPosition entry={entry} />
          <Row wrap>
            <Button
              compact
              variant="tinted"
              label={t('bookings.filled.showSimilar')}
              style={styles.action}
              onPress={openSheet}
            />
            <Button
              compact
              variant="redTinted"
              label={t('bookings.waitlist.leave')}
              disabled={isOffline}
              style={styles.action}
              onPress={() => setOverlay('leaveDialog')}
            />
          </Row>
        </Footer>
      ) : (
        <Footer>
          <Button compact disabled icon={Users} label={message} onPress={openSheet} />
          <Button label={t('bookings.filled.showOptions')} onPress={openSheet} />
        </Footer>
      )}
      {overlay === 'sheet' && isFocused && (
        <JustFilledSheet shift={shift} title={message} entry={entry} onClose={closeOverlay} />
      )}
      {overlay === 'leaveDialog' && entry && <LeaveWaitlistDialog entry={entry} onClose={closeOverlay} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
