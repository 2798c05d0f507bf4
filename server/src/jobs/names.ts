export type SweepName =
  | 'clear-expired'
  | 'deliver-notices'
  | 'remind'
  | 'alert-new-shifts'
  | 'offer-spots'
  | 'auto-submit'
  | 'complete-shifts'
  | 'signal-transitions'
  | 'batch-payouts'
  | 'send-payouts'
  | 'anonymise';
