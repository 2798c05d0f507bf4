import { isPhone } from '@relevo/domain/contact';
import type { Providers } from '../providers';
import { withinDeadline } from '../within-deadline';

/** Sends by e-mail or text message, whichever the contact is. */
export async function sendToContact(
  { mailer, sms }: Providers,
  to: string,
  { subject, text }: { subject: string; text: string },
): Promise<void> {
  if (!isPhone(to)) return withinDeadline(mailer.send({ to, subject, text }));
  if (!sms) throw new Error('No SMS sender was handed in');
  return withinDeadline(sms.send({ to, text }));
}
