import type { Notice } from '@relevo/domain/api/notices';
import type { NoticeKind } from '@relevo/domain/notice-events';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserX from 'lucide-react-native/icons/user-x';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, type Tone } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Row } from '../layout/Row';
import { RelativeTime } from '../RelativeTime';
import { Text } from '../Text';

const KIND_ICONS: Record<NoticeKind, { icon: LucideIcon; tone: Tone }> = {
  verification_approved: { icon: BadgeCheck, tone: 'good' },
  verification_rejected: { icon: BadgeX, tone: 'bad' },
  role_revoked: { icon: BadgeX, tone: 'bad' },
  payout_email_changed: { icon: Mail, tone: 'warning' },
  booked: { icon: CalendarCheck, tone: 'good' },
  waitlist_booked: { icon: CalendarCheck, tone: 'good' },
  waitlist_spot_open: { icon: Zap, tone: 'warning' },
  reminder_day: { icon: Clock, tone: 'info' },
  reminder_soon: { icon: Clock, tone: 'info' },
  new_shifts: { icon: Sparkles, tone: 'navy' },
  shift_changed: { icon: CalendarClock, tone: 'warning' },
  shift_cancelled: { icon: CalendarX, tone: 'bad' },
  shift_message: { icon: MessageSquare, tone: 'info' },
  attendance_recorded: { icon: ClipboardCheck, tone: 'info' },
  hours_approved: { icon: ClipboardCheck, tone: 'good' },
  no_show: { icon: UserX, tone: 'bad' },
  tier_changed: { icon: Award, tone: 'money' },
  payout_paid: { icon: Wallet, tone: 'good' },
  payout_failed: { icon: Wallet, tone: 'bad' },
  review_answered: { icon: Scale, tone: 'navy' },
};

export function NoticeCard({ notice, onPress }: { notice: Notice; onPress: () => void }): ReactNode {
  const { t } = useText();
  const isUnread = notice.readAt === null;
  // An installed app can be older than the server, which may send a kind that this build does not have.
  const iconProps = KIND_ICONS[notice.kind] ?? KIND_ICONS.shift_message;
  return (
    <Card style={isUnread && styles.unreadCard} onPress={onPress}>
      <Row gap={space.md}>
        <IconTile {...iconProps} size={40} />
        <View style={styles.heading}>
          <Text variant="rowTitle">{notice.title}</Text>
          <RelativeTime instant={notice.createdAt} />
        </View>
        {isUnread && <View role="img" aria-label={t('notices.unreadMarker')} style={styles.unreadDot} />}
      </Row>
      <View style={styles.body}>
        {notice.body.split('\n').map((line, index) => (
          <Text key={index} muted={index > 0}>
            {line}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  unreadCard: { borderColor: colors.navy },
  heading: { flex: 1 },
  body: { gap: space.xs },
  unreadDot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.navy },
});
