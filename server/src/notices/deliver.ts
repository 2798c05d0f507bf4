import { isPhone } from '@relevo/domain/contact';
import { isDeliverable } from '@relevo/domain/notices/delivery';
import { formatNotice } from '@relevo/domain/notices/format-notice';
import type { Context } from '../context';
import { isEventLoopBusy } from '../jobs/event-loop-load';
import { sendToContact } from '../mail/send-to-contact';
import { withinDeadline } from '../within-deadline';
import { claimDeliveries, deleteDelivery, enqueueDeliveries, type Delivery } from './delivery-queue';
import { formatNoticeMail } from './format-mail';
import type { DeliveryChannel } from './tables';

const SEND_BATCH_SIZE = 10;
const MAX_BATCHES_PER_RUN = 20;

/** Uses the sign-in contact. The payout e-mail is unverified, and a notice says where and when someone works. */
function sendToSignInContact(ctx: Context, delivery: Delivery): Promise<void> {
  const { authId, locale } = delivery;
  const { subject, text } = formatNoticeMail(delivery, locale, ctx.publicUrl);
  // An SMS has no subject and no sender name.
  const smsText = `Relevo: ${subject}\n${text}`;
  return sendToContact(ctx, authId, { subject, text: isPhone(authId) ? smsText : text });
}

async function sendMessage(ctx: Context, delivery: Delivery): Promise<void> {
  const { device } = delivery;
  if (device === null) return sendToSignInContact(ctx, delivery);
  if (!ctx.push) throw new Error(`Delivery ${delivery.id} requires a push sender, but ctx.push is undefined`);
  try {
    await withinDeadline(ctx.push.send({ ...device, ...formatNotice(delivery, delivery.locale) }));
  } catch (error) {
    // Push services quote the token that they reject, and this error is logged.
    throw new Error(`push.send failed: ${String(error).replaceAll(device.token, '[token]')}`);
  }
}

/** A rejected send leaves the row in the queue, where the claim has already scheduled its retry. */
async function processDelivery(ctx: Context, delivery: Delivery): Promise<void> {
  const hasRecipient = delivery.anonymisedAt === null;
  if (hasRecipient && isDeliverable(delivery, ctx.clock.now())) await sendMessage(ctx, delivery);
  await deleteDelivery(ctx.pool, delivery.id);
}

async function processChannel(ctx: Context, channel: DeliveryChannel): Promise<void> {
  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_RUN; batchIndex++) {
    const deliveries = await claimDeliveries(ctx, channel, SEND_BATCH_SIZE);
    const results = await Promise.allSettled(deliveries.map((delivery) => processDelivery(ctx, delivery)));
    const failures = results.filter((result) => result.status === 'rejected');
    for (const { reason } of failures)
      ctx.log.warn({ err: reason, channel }, 'notice delivery will be retried');
    if (deliveries.length < SEND_BATCH_SIZE) return;
    if (failures.length === deliveries.length || (await isEventLoopBusy())) break;
  }
  // Continues in a new job, so that a backlog or a hanging provider cannot starve requests or other sweeps.
  ctx.wake('deliver-notices');
}

export async function deliverNotices(ctx: Context): Promise<void> {
  await enqueueDeliveries(ctx);
  await Promise.all([processChannel(ctx, 'contact'), processChannel(ctx, 'push')]);
}
