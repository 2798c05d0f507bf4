import { formatCount } from '@relevo/domain/format';
import { TIER_NAMES, TIERS, type Tier } from '@relevo/domain/reputation';
import type { RoleId } from '@relevo/domain/roles';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useReach } from '@/hooks/useOpsShifts';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { Field } from '../form/Field';
import type { FieldBinding } from '../form/field-binding';
import { Segmented } from '../form/Segmented';

interface Props extends FieldBinding<Tier> {
  siteId: string | null;
  roleId: RoleId | null;
}

/** The minimum tier, and the number of workers that the shift would reach at that tier. */
export function TierField({ siteId, roleId, value, onChange }: Props): ReactNode {
  const { t, locale } = useText();
  const query = useReach(siteId, roleId);
  const workerCount = query.data?.[value];
  const options = TIERS.map((tier) => ({ value: tier, label: TIER_NAMES[tier][locale] }));

  function getReachText(): string {
    if (query.isLoadingError) return t('opsShifts.reach.failed');
    if (query.isLoading) return t('opsShifts.reach.loading');
    if (workerCount === undefined) return t('opsShifts.reach.incomplete');
    if (workerCount === 0) return t('opsShifts.reach.none');
    return t('opsShifts.reach.workers', {
      count: workerCount,
      formattedCount: formatCount(workerCount, locale),
    });
  }

  return (
    <Field label={t('opsShifts.form.minTier')}>
      <Segmented label={t('opsShifts.form.minTier')} options={options} value={value} onChange={onChange} />
      <Callout
        icon={Users}
        tone={workerCount === 0 ? 'warning' : 'navy'}
        action={query.isLoadingError ? { label: t('common.retry'), onPress: query.refetch } : undefined}
      >
        {getReachText()}
      </Callout>
    </Field>
  );
}
