import type { HistoryScope } from '@relevo/domain/api/history';
import type { ReactNode } from 'react';
import { useHistory } from '@/hooks/useHistory';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { PagedSection } from '../layout/PagedSection';
import { SectionTitle } from '../SectionTitle';
import { HistoryRow } from './HistoryRow';

/** The titled audit log of one shift, booking or worker. Render it inside a `Body`. */
export function HistoryList(scope: HistoryScope): ReactNode {
  const { t } = useText();
  const historyQuery = useHistory(scope);
  return (
    <>
      <SectionTitle>{t('opsHistory.title')}</SectionTitle>
      <PagedSection query={historyQuery} emptyText={t('opsHistory.empty')}>
        {(entries) => (
          <Card>
            {entries.map((entry) => (
              <HistoryRow
                key={entry.id}
                entry={entry}
                showWorker={'shiftId' in scope}
                showShift={'workerId' in scope}
              />
            ))}
          </Card>
        )}
      </PagedSection>
    </>
  );
}
