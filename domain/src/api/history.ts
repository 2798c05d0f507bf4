import { z } from 'zod';
import type { HistoryEvent } from '../history-events';
import { id, instant, pageQuery } from './common';

export const historyEntrySchema = z.object({
  id,
  action: z.string(),
  /** The shape depends on `action`: see `HistoryDetails`. */
  details: z.record(z.string(), z.unknown()),
  /** Null for a sweep. `name` falls back to the sign-in contact, and is null after anonymisation. */
  actor: z.object({ name: z.string().nullable() }).nullable(),
  worker: z.object({ name: z.string().nullable() }).nullable(),
  shift: z.object({ siteName: z.string(), timeZone: z.string(), date: z.iso.date() }).nullable(),
  note: z.string().nullable(),
  createdAt: instant,
});
export type HistoryEntryResponse = z.infer<typeof historyEntrySchema>;
export type HistoryEntry = Omit<HistoryEntryResponse, 'action' | 'details'> & HistoryEvent;

export const historyQuerySchema = pageQuery.extend({
  shiftId: id.optional(),
  bookingId: id.optional(),
  workerId: id.optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export type HistoryScope = { shiftId: string } | { bookingId: string } | { workerId: string };
