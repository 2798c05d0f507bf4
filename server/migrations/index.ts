import accounts from './001-accounts';
import verifications from './002-verifications';
import shifts from './003-shifts';
import feed from './004-feed';
import bookings from './005-bookings';
import notices from './006-notices';
import timesheets from './007-timesheets';
import payouts from './008-payouts';
import desk from './009-desk';
import bookingBatches from './010-booking-batches';
import payoutBatchTotals from './011-payout-batch-totals';

/** Forward only. Once released, a migration is never edited: add the next number. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-verifications': verifications,
  '003-shifts': shifts,
  '004-feed': feed,
  '005-bookings': bookings,
  '006-notices': notices,
  '007-timesheets': timesheets,
  '008-payouts': payouts,
  '009-desk': desk,
  '010-booking-batches': bookingBatches,
  '011-payout-batch-totals': payoutBatchTotals,
};
