import type { HistoryEntry } from '@relevo/domain/api/history';
import { formatDate, formatInstant } from '@relevo/domain/format';
import type { HistoryAction } from '@relevo/domain/history-events';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import { getDeviceTimeZone } from '@/device/time-zone';
import { useText } from '@/hooks/useText';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { formatHistoryTitle, formatShiftChanges } from './format-history';

const ACTION_ICONS: Record<HistoryAction, { icon: LucideIcon; tone: Tone }> = {
  shift_posted: { icon: CalendarPlus, tone: 'navy' },
  shift_edited: { icon: Pencil, tone: 'info' },
  shift_cancelled: { icon: CalendarX, tone: 'bad' },
  shift_messaged: { icon: MessageSquare, tone: 'info' },
  site_moved: { icon: MapPin, tone: 'info' },
  attendance_recorded: { icon: UserCheck, tone: 'info' },
  auto_submitted: { icon: Clock, tone: 'warning' },
  hours_approved: { icon: ClipboardCheck, tone: 'good' },
  no_show_marked: { icon: UserX, tone: 'bad' },
  verification_approved: { icon: BadgeCheck, tone: 'good' },
  verification_rejected: { icon: BadgeX, tone: 'bad' },
  role_revoked: { icon: BadgeX, tone: 'bad' },
  document_opened: { icon: FileText, tone: 'navy' },
  review_requested: { icon: Scale, tone: 'warning' },
  review_answered: { icon: Scale, tone: 'navy' },
  payout_recorded: { icon: Banknote, tone: 'navy' },
};

interface Props {
  entry: HistoryEntry;
  showWorker: boolean;
  showShift: boolean;
}

export function HistoryRow({ entry, showWorker, showShift }: Props): ReactNode {
  const { t, locale, formatUserName } = useText();
  const { actor, worker, shift, note, createdAt } = entry;
  const timeZone = shift?.timeZone ?? getDeviceTimeZone();
  const date = formatInstant(createdAt, timeZone, 'monthDay', locale);
  const time = formatInstant(createdAt, timeZone, 'zonedTime', locale);
  const actorName = actor ? formatUserName(actor.name) : t('opsHistory.systemActor');

  const detailLines = entry.action === 'shift_edited' ? formatShiftChanges(entry.details, locale) : [];
  if (showWorker && worker) detailLines.push(formatUserName(worker.name));
  if (showShift && shift) detailLines.push(`${shift.siteName} · ${formatDate(shift.date, 'day', locale)}`);
  if (note) detailLines.push(`“${note}”`);

  return (
    <View accessible style={styles.row}>
      <IconTile {...ACTION_ICONS[entry.action]} size={36} />
      <View style={styles.content}>
        <Text variant="label">{formatHistoryTitle(entry, locale)}</Text>
        {detailLines.length > 0 && <Text variant="caption">{detailLines.join('\n')}</Text>}
        <Text variant="tiny" muted>
          {`${actorName} · ${date}, ${time}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.xs },
  content: { flex: 1, gap: 2 },
});
