import { formatContact } from '@relevo/domain/contact';
import type { PushSender, SmsSender } from '@relevo/server/providers';
import type { Inbox } from '../inbox/inbox';

export function createSmsSender(inbox: Inbox): SmsSender {
  return {
    async send({ to, text }) {
      inbox.addMessage({ channel: 'sms', recipient: formatContact(to), title: '', body: text });
    },
  };
}

export function createPushSender(inbox: Inbox, appUrl: string): PushSender {
  return {
    async send({ token, title, body, link }) {
      inbox.addMessage({ channel: 'push', recipient: token, title, body, url: appUrl + link });
    },
  };
}
