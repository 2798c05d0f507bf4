import type { Page } from '@playwright/test';

/** The totals card precedes the payout rows, so the first element with `label` is in the card. */
export function getEarningsTotal(page: Page, label: string) {
  return page.getByText(new RegExp(`^${label}\\$`)).first();
}
