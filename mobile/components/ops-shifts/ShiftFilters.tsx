import type { ShiftFilter } from '@relevo/domain/api/ops-shifts';
import Building from 'lucide-react-native/icons/building';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useSite } from '@/hooks/useOpsSites';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { OptionRow } from '../form/OptionRow';
import { Row } from '../layout/Row';
import { SiteSheet } from '../ops-sites/SiteSheet';
import { Sheet } from '../overlay/Sheet';
import { ShiftDayFilter } from './ShiftDayFilter';

const STATUS_OPTIONS = [
  undefined,
  'in_progress',
  'unfilled',
  'open',
  'full',
  'completed',
  'cancelled',
] as const;

interface Props {
  filter: ShiftFilter;
  /** Receives only the changed keys. */
  onChange: (changes: ShiftFilter) => void;
}

export function ShiftFilters({ filter, onChange }: Props): ReactNode {
  const { t } = useText();
  const site = useSite(filter.siteId).data;
  const [openSheet, setOpenSheet] = useState<'site' | 'status'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const siteLabel = filter.siteId ? (site?.name ?? t('opsSites.site')) : t('opsShifts.list.allSites');

  function getStatusLabel(status: ShiftFilter['status']): string {
    if (status) return t(`opsShifts.status.${status}`);
    return t(filter.date ? 'opsShifts.list.anyStatus' : 'opsShifts.list.upcoming');
  }

  function applyChanges(changes: ShiftFilter): void {
    onChange(changes);
    closeSheet();
  }

  return (
    <>
      <ShiftDayFilter date={filter.date} onChange={(date) => onChange({ date })} />
      <Row wrap>
        <Chip
          icon={Building}
          label={siteLabel}
          isHighlighted={filter.siteId !== undefined}
          onPress={() => setOpenSheet('site')}
        />
        <Chip
          icon={SlidersHorizontal}
          label={getStatusLabel(filter.status)}
          isHighlighted={filter.status !== undefined}
          onPress={() => setOpenSheet('status')}
        />
      </Row>
      {openSheet === 'site' && (
        <SiteSheet
          selectedId={filter.siteId}
          onSelect={(siteId) => onChange({ siteId })}
          onClose={closeSheet}
          footer={
            <Button
              variant="tinted"
              label={t('opsShifts.list.allSites')}
              onPress={() => applyChanges({ siteId: undefined })}
            />
          }
        />
      )}
      {openSheet === 'status' && (
        <Sheet title={t('opsShifts.list.status')} onClose={closeSheet}>
          {STATUS_OPTIONS.map((status) => (
            <OptionRow
              key={status ?? 'default'}
              title={getStatusLabel(status)}
              isSelected={status === filter.status}
              onPress={() => applyChanges({ status })}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
