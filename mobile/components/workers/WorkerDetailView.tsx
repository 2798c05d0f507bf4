import { formatInstant } from '@relevo/domain/format';
import { useState, type ReactNode } from 'react';
import { getDeviceTimeZone } from '@/device/time-zone';
import { useContactAction } from '@/hooks/useContactAction';
import { useWorker } from '@/hooks/useOpsWorkers';
import { useText } from '@/hooks/useText';
import { refreshTopics } from '@/state/query-client';
import { Chip } from '../Chip';
import { HistoryList } from '../history/HistoryList';
import { Body } from '../layout/Body';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { Strip } from '../layout/Strip';
import { StandingCard } from '../reputation/StandingCard';
import { Loaded } from '../states/Loaded';
import { WorkerBookings } from './WorkerBookings';
import { WorkerFacts } from './WorkerFacts';
import { WorkerLedger } from './WorkerLedger';
import { WorkerRoles } from './WorkerRoles';

const SECTIONS = ['roles', 'bookings', 'history', 'ledger'] as const;

export function WorkerDetailView({ workerId }: { workerId: string }): ReactNode {
  const { t, locale } = useText();
  const workerQuery = useWorker(workerId);
  const contactAction = useContactAction(workerQuery.data);
  const [activeSection, setActiveSection] = useState<(typeof SECTIONS)[number]>('roles');
  const createdAt = workerQuery.data?.createdAt;
  const subtitle =
    createdAt &&
    t('reputation.memberSince', {
      month: formatInstant(createdAt, getDeviceTimeZone(), 'monthYear', locale),
    });
  return (
    <Screen
      header={<StackHeader title={t('opsWorkers.detailTitle')} subtitle={subtitle} action={contactAction} />}
    >
      <Loaded query={workerQuery}>
        {(worker) => (
          <Body onRefresh={() => refreshTopics('ops-workers', 'ops-shifts', 'ops-history')}>
            <StandingCard worker={worker} />
            <WorkerFacts worker={worker} />
            <Strip>
              {SECTIONS.map((section) => (
                <Chip
                  key={section}
                  label={t(`opsWorkers.section.${section}`)}
                  selected={section === activeSection}
                  onPress={() => setActiveSection(section)}
                />
              ))}
            </Strip>
            {activeSection === 'roles' && <WorkerRoles worker={worker} />}
            {activeSection === 'bookings' && (
              <>
                <WorkerBookings workerId={workerId} tab="upcoming" />
                <WorkerBookings workerId={workerId} tab="past" />
              </>
            )}
            {activeSection === 'history' && <HistoryList workerId={workerId} />}
            {activeSection === 'ledger' && <WorkerLedger workerId={workerId} />}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
