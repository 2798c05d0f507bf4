import { isDeliverable, selectNoticeContact } from '@relevo/domain/notices/delivery';
import { formatNotice } from '@relevo/domain/notices/format-notice';
import type { Context } from '../context';
import { sendToContact } from '../mail/send-to-contact';
import { withinDeadline } from '../within-deadline';
import { claimDeliveries, deleteDelivery, enqueueDeliveries, type Delivery } from './delivery-queue';
import { formatNoticeMail } from './format-mail';
import type { DeliveryChannel } from './tables';

const SEND_BATCH_SIZE = 10;
const MAX_BATCHES_PER_RUN = 20;

async function sendMessage(ctx: Context, delivery: Delivery): Promise<void> {
  if (delivery.device === null) {
    const mail = formatNoticeMail(delivery, delivery.locale, ctx.publicUrl);
    return sendToContact(ctx, selectNoticeContact(delivery.kind, delivery), mail);
  }
  if (!ctx.push) throw new Error(`Delivery ${delivery.id} requires a push sender, but ctx.push is undefined`);
  return withinDeadline(ctx.push.send({ ...delivery.device, ...formatNotice(delivery, delivery.locale) }));
}

/** A rejected send leaves the row in the queue, where the claim has already scheduled its retry. */
async function processDelivery(ctx: Context, delivery: Delivery): Promise<void> {
  const hasRecipient = delivery.anonymisedAt === null;
  if (hasRecipient && isDeliverable(delivery, ctx.clock.now())) await sendMessage(ctx, delivery);
  await deleteDelivery(ctx, delivery.id);
}

async function processChannel(ctx: Context, channel: DeliveryChannel): Promise<void> {
  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_RUN; batchIndex++) {
    const deliveries = await claimDeliveries(ctx, channel, SEND_BATCH_SIZE);
    const results = await Promise.allSettled(deliveries.map((delivery) => processDelivery(ctx, delivery)));
    const failures = results.filter((result) => result.status === 'rejected');
    for (const { reason } of failures)
      ctx.log.warn({ err: reason, channel }, 'notice delivery will be retried');
    if (deliveries.length < SEND_BATCH_SIZE) return;
    if (failures.length === deliveries.length) break;
  }
  // Continues in a new job, so that a backlog or a hanging provider cannot starve the other sweeps.
  ctx.wake('deliver-notices');
}

export async function deliverNotices(ctx: Context): Promise<void> {
  await enqueueDeliveries(ctx);
  await Promise.all([processChannel(ctx, 'contact'), processChannel(ctx, 'push')]);
}
