import { hash } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { PayoutProvider } from '@relevo/server/providers';

export const FAILING_PAYOUT_EMAIL = 'payout-fails@relevo.test';

/** Pays every address but FAILING_PAYOUT_EMAIL after `delayMs`. The same order always gets the same result. */
export function createPayoutProvider(delayMs: number): PayoutProvider {
  return {
    async pay({ key, email }) {
      await delay(delayMs);
      if (email === FAILING_PAYOUT_EMAIL) {
        return {
          status: 'failed',
          failureReason: { en: 'No account uses this e-mail.', es: 'Ninguna cuenta usa este correo.' },
        };
      }
      return { status: 'paid', providerRef: `DEV-${hash('sha256', key).slice(0, 10).toUpperCase()}` };
    },
  };
}
