import type { Shift } from '@relevo/domain/api/shift';
import { isShiftActive } from '@relevo/domain/shift-edit';
import { epochMs } from '@relevo/domain/time';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Pill } from '../Pill';

const TONE_BY_STATUS = {
  open: 'info',
  full: 'good',
  in_progress: 'money',
  ended: 'warning',
  cancelled: 'bad',
  completed: 'muted',
} as const;

function getDisplayStatus(shift: Shift, nowMs: number): keyof typeof TONE_BY_STATUS {
  if (!isShiftActive(shift) || nowMs < epochMs(shift.startAt)) return shift.status;
  return nowMs < epochMs(shift.endAt) ? 'in_progress' : 'ended';
}

export function ShiftStatusPill({ shift, nowMs }: { shift: Shift; nowMs: number }): ReactNode {
  const { t } = useText();
  const status = getDisplayStatus(shift, nowMs);
  return <Pill label={t(`opsShifts.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
