import type { Shift } from '@relevo/domain/api/shift';
import { getCheckInOpensAt, hasCheckInOpened } from '@relevo/domain/attendance';
import {
  capitalised,
  formatInstant,
  formatKm,
  formatTimeInSentence,
  formatTimeRange,
} from '@relevo/domain/format';
import { TIER_NAMES } from '@relevo/domain/reputation';
import { isQualifiedForShift } from '@relevo/domain/visibility';
import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { FactList, type Fact } from '../FactList';

const FACTS_BY_PHASE = {
  browsing: ['scheduleWithCheckIn', 'area', 'dressCode', 'instructions', 'eligibility'],
  booked: ['scheduleWithCheckIn', 'area', 'dressCode', 'instructions'],
  working: ['schedule', 'area', 'instructions'],
  past: ['schedule', 'address'],
} as const;

export type ShiftPhase = keyof typeof FACTS_BY_PHASE;

interface Props {
  shift: Shift & { distanceKm: number | null };
  phase: ShiftPhase;
}

/** The facts of `shift` that are relevant to the worker in `phase`. */
export function ShiftFacts({ shift, phase }: Props): ReactNode {
  const { t, locale } = useText();
  const me = useMe();
  const now = useNow();
  const { site, minTier, dressCode, instructions, distanceKm } = shift;
  const checkInTime = formatTimeInSentence(getCheckInOpensAt(shift), site.timeZone, locale);
  const checkInNote = hasCheckInOpened(shift, now)
    ? undefined
    : t('shift.facts.checkInOpens', { time: checkInTime });
  const tierRequirement =
    minTier === 'new'
      ? t('shift.facts.anyTier')
      : t('shift.facts.minTier', { tier: TIER_NAMES[minTier][locale] });

  const schedule: Fact = {
    icon: Calendar,
    title: capitalised(formatInstant(shift.startAt, site.timeZone, 'day', locale)),
    titleSuffix: formatTimeRange(shift, site.timeZone, locale, 'zonedTime'),
  };
  const facts = {
    schedule,
    scheduleWithCheckIn: { ...schedule, detail: checkInNote },
    area: {
      icon: MapPin,
      title: site.areaLabel,
      titleSuffix: distanceKm === null ? undefined : formatKm(distanceKm, locale),
      detail: site.instructions,
    },
    address: { icon: MapPin, title: site.name, detail: site.address },
    dressCode: {
      icon: Shirt,
      title: t('shift.facts.dressCode'),
      detail: dressCode || t('shift.facts.noDressCode'),
    },
    instructions: instructions !== '' && {
      icon: ClipboardList,
      title: t('shift.facts.instructions'),
      detail: instructions,
    },
    eligibility: {
      icon: isQualifiedForShift(me, shift) ? ShieldCheck : Lock,
      title: tierRequirement,
      detail: t(me.roleIds.includes(shift.roleId) ? 'shift.facts.verified' : 'shift.facts.notVerified'),
    },
  };

  return <FactList facts={FACTS_BY_PHASE[phase].map((name) => facts[name])} />;
}
