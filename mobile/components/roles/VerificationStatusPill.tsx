import type { VerificationStatus } from '@relevo/domain/statuses';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Pill } from '../Pill';

const PILL_PROPS = {
  none: { tone: 'muted' },
  pending: { tone: 'warning', icon: Clock },
  approved: { tone: 'good', icon: BadgeCheck },
  rejected: { tone: 'bad', icon: CircleAlert },
} as const;

export function VerificationStatusPill({ status }: { status: VerificationStatus }): ReactNode {
  const { t } = useText();
  return <Pill label={t(`roles.status.${status}`)} {...PILL_PROPS[status]} />;
}
