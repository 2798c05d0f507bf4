import type { OpsShift, RosterEntry } from '@relevo/domain/api/ops-shifts';
import { getAttendanceState } from '@relevo/domain/attendance';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { Pill } from '../Pill';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { TierPill } from '../TierPill';
import { RosterActionDialog, type RosterAction } from './RosterActionDialog';
import { RosterCard } from './RosterCard';
import { WorkerContactRow } from './WorkerContactRow';

function sortAbsentFirst(roster: RosterEntry[], nowMs: number): RosterEntry[] {
  const isAbsent = (entry: RosterEntry): boolean =>
    ['late', 'missing'].includes(getAttendanceState(entry, nowMs));
  return [...roster.filter(isAbsent), ...roster.filter((entry) => !isAbsent(entry))];
}

export function ShiftRoster({ shift, nowMs }: { shift: OpsShift; nowMs: number }): ReactNode {
  const { t } = useText();
  const [action, setAction] = useState<RosterAction>();
  const { roster, waitlist, waitlistCount } = shift;
  const unlistedCount = waitlistCount - waitlist.length;
  return (
    <>
      <SectionTitle>{t('opsShifts.roster.title')}</SectionTitle>
      {roster.length === 0 && <Callout icon={Users}>{t('opsShifts.roster.empty')}</Callout>}
      {sortAbsentFirst(roster, nowMs).map((entry) => (
        <RosterCard key={entry.id} entry={entry} nowMs={nowMs} onAction={setAction} />
      ))}
      {waitlistCount > 0 && (
        <SectionTitle>{t('opsShifts.roster.waitlist', { count: waitlistCount })}</SectionTitle>
      )}
      {waitlist.map((worker, index) => (
        <Card key={worker.id}>
          <WorkerContactRow worker={worker} />
          <Row wrap>
            <TierPill tier={worker.tier} />
            <Pill tone="warning" label={t('opsShifts.roster.waitlistPosition', { position: index + 1 })} />
          </Row>
        </Card>
      ))}
      {unlistedCount > 0 && (
        <Text muted centered>
          {t('opsShifts.roster.waitlistOverflow', { count: unlistedCount })}
        </Text>
      )}
      {action && <RosterActionDialog action={action} onClose={() => setAction(undefined)} />}
    </>
  );
}
