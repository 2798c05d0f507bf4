import { textRule } from './fields/text';
import { ownCase, Refusal } from './refusal';
import type { PayoutStatus } from './statuses';
import type { Wording } from './wording';

export const PAY_LINE_KINDS = ['shift', 'correction'] as const;
export type PayLineKind = (typeof PAY_LINE_KINDS)[number];

/** Who moves the money: the `PayoutProvider`, or operations. */
export const PAYOUT_CHANNELS = ['provider', 'manual'] as const;
export type PayoutChannel = (typeof PAYOUT_CHANNELS)[number];

export const OUTCOME_STATUSES = ['sent', 'paid', 'failed'] as const;
export type OutcomeStatus = (typeof OUTCOME_STATUSES)[number];

/** Bounds the rows that one export or batch outcome locks. */
export const MAX_BATCH_SIZE = 2000;

export const validateProviderRef = textRule({ max: 100 });

export const getBatchFileName = (batchNumber: number): string => `relevo-payouts-batch-${batchNumber}.csv`;

/** An open payout or attempt has no final outcome yet. */
export const isOpenStatus = (status: PayoutStatus): boolean => status === 'queued' || status === 'sent';

const ALREADY_RECORDED_MESSAGES: Record<OutcomeStatus, Wording> = {
  sent: { en: 'This payout is already marked as sent.', es: 'Este pago ya está marcado como enviado.' },
  paid: { en: 'This payout is already marked as paid.', es: 'Este pago ya está marcado como pagado.' },
  failed: {
    en: 'This payout is already marked as failed. Retry it to pay it again.',
    es: 'Este pago ya está marcado como fallido. Reinténtalo para volver a pagarlo.',
  },
};

export function createAlreadyRecordedError(status: OutcomeStatus): Refusal {
  return new Refusal(409, 'already_recorded', ALREADY_RECORDED_MESSAGES[status]);
}

export interface PayoutState {
  userId: string;
  status: PayoutStatus;
  /** This and the next two fields describe the current attempt, and are null without one. */
  attemptId: string | null;
  channel: PayoutChannel | null;
  recordedBy: string | null;
}

interface ManualOutcome {
  status: OutcomeStatus;
  actorId: string;
  /** The `attemptId` that the actor last read. Undefined skips the comparison. */
  expectedAttemptId?: string | null;
}

export function isRepeatedOutcome(payout: PayoutState, outcome: ManualOutcome): boolean {
  return payout.status === outcome.status && payout.recordedBy === outcome.actorId;
}

/** Returns the reason why operations may not record `outcome`, or null if they may. */
export function findOutcomeError(
  payout: PayoutState,
  outcome: ManualOutcome,
  hasProvider: boolean,
): Refusal | null {
  if (payout.status === 'paid' || payout.status === 'failed' || payout.status === outcome.status) {
    return createAlreadyRecordedError(payout.status);
  }
  if (outcome.expectedAttemptId !== undefined && outcome.expectedAttemptId !== payout.attemptId) {
    return new Refusal(409, 'payout_changed', {
      en: 'This payout was exported or retried while you had it open. Check it again first.',
      es: 'Este pago se exportó o se reintentó mientras lo tenías abierto. Revísalo de nuevo.',
    });
  }
  // A failure permits a second attempt, so it is the one outcome that could cause a double payment.
  if (outcome.status !== 'failed') return null;
  if (payout.userId === outcome.actorId) return ownCase();
  if (payout.channel === 'provider' && hasProvider) {
    return new Refusal(409, 'provider_pending', {
      en: 'The payout provider may still pay this, so only the provider can report that it failed.',
      es: 'El proveedor de pagos aún podría pagarlo, así que solo él puede informar que falló.',
    });
  }
  return null;
}

export function createNotApprovedError(): Refusal {
  return new Refusal(409, 'not_approved', {
    en: 'Only approved timesheets can be queued for payout.',
    es: 'Solo las horas aprobadas se pueden poner en cola de pago.',
  });
}

export function createNothingToExportError(): Refusal {
  return new Refusal(409, 'nothing_to_export', {
    en: 'There are no new payouts to export. Earlier exports are under Batches.',
    es: 'No hay pagos nuevos para exportar. Las exportaciones anteriores están en Lotes.',
  });
}

export function createBatchRecordedError(): Refusal {
  return new Refusal(409, 'already_recorded', {
    en: 'Every payout in this batch already has an outcome.',
    es: 'Todos los pagos de este lote ya tienen un resultado.',
  });
}

export function createPayeeNotEditableError(): Refusal {
  return new Refusal(403, 'payee_not_editable', {
    en: 'Only the worker can change their payout e-mail.',
    es: 'Solo la persona titular puede cambiar su correo para pagos.',
  });
}

/** Operations type a reason in one language, which every reader sees unchanged. */
export function toManualFailureReason(typedReason: string | null | undefined): Wording {
  if (typedReason) return { en: typedReason, es: typedReason };
  return { en: 'The payment did not go through.', es: 'No se pudo completar el pago.' };
}
