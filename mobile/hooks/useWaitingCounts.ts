/** The waiting work behind each operations tab. */
export const useWaitingCounts = (): Partial<
  Record<'OpsVerify' | 'OpsTimesheets' | 'OpsPayouts' | 'OpsReviews', number>
> => ({});
