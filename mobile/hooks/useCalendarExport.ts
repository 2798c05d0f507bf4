import type { Booking } from '@relevo/domain/api/booking';
import { siteDate } from '@relevo/domain/site-time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { shareFile } from '@/device/share-file';
import { downloadCalendarFile } from '@/services/bookings.service';
import { showToast } from '@/state/toast';
import { useText } from './useText';

async function exportBooking({ id, shift }: Booking): Promise<void> {
  const fileName = `relevo-${siteDate(shift.startAt, shift.site.timeZone)}.ics`;
  await shareFile(fileName, await downloadCalendarFile(id));
}

export function useCalendarExport(): UseMutationResult<void, Error, Booking> {
  const { explain } = useText();
  return useMutation({ mutationFn: exportBooking, onError: (error) => showToast(explain(error), 'bad') });
}
