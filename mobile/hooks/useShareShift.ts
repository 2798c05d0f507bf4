import type { Shift } from '@relevo/domain/api/shift';
import { formatMoney, formatSchedule } from '@relevo/domain/format';
import { appLink } from '@relevo/domain/links';
import { ROLES } from '@relevo/domain/roles';
import { shareLink } from '@/device/share-link';
import { apiUrl } from '@/services/client';
import { showToast } from '@/state/toast';
import { useText } from './useText';

export function useShareShift(): (shift: Shift) => Promise<void> {
  const { t, locale } = useText();

  return async function shareShift(shift) {
    const url = `${apiUrl()}${appLink('shift', shift.id)}`;
    const text = t('shift.share.message', {
      role: ROLES[shift.roleId].name[locale],
      site: shift.site.name,
      schedule: formatSchedule(shift, shift.site.timeZone, locale),
      pay: formatMoney(shift.estimatedCents, locale),
    });
    try {
      const { isCopied } = await shareLink(text, url);
      if (isCopied) showToast(t('shift.share.copied'));
    } catch {
      showToast(t('shift.share.failed', { url }), 'bad');
    }
  };
}
