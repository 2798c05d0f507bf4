import { formatShortMoney } from '@relevo/domain/format';
import type { FeedFilters } from '@relevo/domain/visibility';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { useShiftCount } from '@/hooks/useShiftCount';
import { useText } from '@/hooks/useText';
import { useFeedFilters } from '@/state/feed-filters';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Field } from '../form/Field';
import { PickerField } from '../form/PickerField';
import { TextField } from '../form/TextField';
import { Row } from '../layout/Row';
import { Strip } from '../layout/Strip';
import { Sheet } from '../overlay/Sheet';
import { parseFilterDraft, toFilterDraft, type FilterDraft } from './filter-draft';
import { IndustryChips } from './IndustryChips';

const RATE_PRESETS_CENTS = [1800, 2000, 2200, 2500, 3000];

interface Props {
  onApply: (filters: FeedFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ onApply, onClose }: Props): ReactNode {
  const { t, locale } = useText();
  const today = useDeviceDate();
  const [draft, setDraft] = useState(() => toFilterDraft(useFeedFilters.getState()));
  const { filters, rateError, hasReversedDates } = useMemo(() => parseFilterDraft(draft), [draft]);
  const isValid = !rateError && !hasReversedDates;
  const debouncedFilters = useDebouncedValue(filters);
  const count = useShiftCount(debouncedFilters);
  const isCountCurrent = isValid && count !== undefined && debouncedFilters === filters;

  function updateDraft(changes: Partial<FilterDraft>): void {
    setDraft((previous) => ({ ...previous, ...changes }));
  }

  const footer = (
    <Row gap={space.md}>
      <Button variant="tinted" label={t('feed.filters.reset')} onPress={() => setDraft(toFilterDraft({}))} />
      <Button
        label={isCountCurrent ? t('feed.filters.applyWithCount', { count }) : t('feed.filters.apply')}
        disabled={!isValid}
        onPress={() => onApply(filters)}
        style={styles.flexible}
      />
    </Row>
  );

  return (
    <Sheet
      title={t('feed.filters.title')}
      subtitle={draft.fitsWeek ? t('feed.fitsWeek') : undefined}
      onClose={onClose}
      footer={footer}
    >
      <Field label={t('feed.filters.industry')}>
        <Row wrap>
          <IndustryChips value={draft.industry} onChange={(industry) => updateDraft({ industry })} />
        </Row>
      </Field>
      <Row gap={space.md} style={styles.dateRow}>
        <View style={styles.flexible}>
          <PickerField
            mode="date"
            label={t('feed.filters.from')}
            placeholder={t('feed.filters.anyDate')}
            min={today}
            value={draft.from}
            onChange={(from) => updateDraft({ from })}
          />
        </View>
        <View style={styles.flexible}>
          <PickerField
            mode="date"
            label={t('feed.filters.to')}
            placeholder={t('feed.filters.anyDate')}
            min={filters.from ?? today}
            value={draft.to}
            error={hasReversedDates ? t('feed.filters.reversedDates') : undefined}
            onChange={(to) => updateDraft({ to })}
          />
        </View>
      </Row>
      <TextField
        label={t('feed.filters.minRate')}
        placeholder={t('feed.filters.anyRate')}
        icon={DollarSign}
        inputMode="decimal"
        value={draft.minRate}
        error={rateError?.[locale]}
        onChange={(minRate) => updateDraft({ minRate })}
      />
      <Strip>
        {RATE_PRESETS_CENTS.map((cents) => (
          <Chip
            key={cents}
            label={`${formatShortMoney(cents, locale)}+`}
            selected={cents === filters.minRate}
            onPress={() => updateDraft({ minRate: cents === filters.minRate ? '' : String(cents / 100) })}
          />
        ))}
      </Strip>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  dateRow: { alignItems: 'flex-start' },
});
