import type { Shift } from '@relevo/domain/api/shift';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { itemsOf, type Pages } from '@/hooks/usePages';
import { PagedList } from '../layout/PagedList';
import { SectionTitle } from '../SectionTitle';
import { OpsShiftCard } from './OpsShiftCard';

type ListRow = { kind: 'heading'; id: string; title: string } | { kind: 'shift'; id: string; shift: Shift };

interface Props {
  query: Pages<Shift>;
  /** Consecutive shifts with the same title share one heading. */
  getSectionTitle: (shift: Shift, nowMs: number) => string;
  header?: ReactNode;
  empty: ReactNode;
  selectedId?: string;
  onOpen: (shiftId: string) => void;
  onRefresh?: () => Promise<unknown>;
}

export function OpsShiftList({ query, getSectionTitle, selectedId, onOpen, ...listProps }: Props): ReactNode {
  const nowMs = useNow();
  const rows: ListRow[] = [];
  let previousTitle: string | undefined;
  for (const shift of itemsOf(query.data)) {
    const title = getSectionTitle(shift, nowMs);
    if (title !== previousTitle) rows.push({ kind: 'heading', id: `heading-${shift.id}`, title });
    rows.push({ kind: 'shift', id: shift.id, shift });
    previousTitle = title;
  }

  function renderRow(row: ListRow): ReactNode {
    if (row.kind === 'heading') return <SectionTitle>{row.title}</SectionTitle>;
    return (
      <OpsShiftCard
        shift={row.shift}
        nowMs={nowMs}
        isSelected={row.id === selectedId}
        onPress={() => onOpen(row.id)}
      />
    );
  }

  return (
    <PagedList query={query} rows={rows} renderRow={renderRow} kindOf={(row) => row.kind} {...listProps} />
  );
}
