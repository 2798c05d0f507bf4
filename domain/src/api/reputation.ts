import { z } from 'zod';
import { LEDGER_REASONS } from '../reputation';
import { id, instant } from './common';

export const ledgerEntrySchema = z.object({
  id,
  bookingId: id,
  reason: z.enum(LEDGER_REASONS),
  /** The change that was applied, after clamping reliability to 0–100. */
  change: z.int(),
  reliabilityAfter: z.int(),
  siteName: z.string(),
  timeZone: z.string(),
  createdAt: instant,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
