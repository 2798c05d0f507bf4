import { test as baseTest, expect } from '@playwright/test';
import { startInboxServer } from '../../dev/inbox/http-server';
import { Inbox } from '../../dev/inbox/inbox';

const test = baseTest.extend<{ inbox: Inbox }>({
  async inbox({ page }, provide) {
    const inbox = new Inbox();
    const server = await startInboxServer(inbox, { port: 0, appUrl: '/' });
    await page.goto(server.url);
    await expect(page.getByText('No messages yet')).toBeVisible();
    await provide(inbox);
    await server.close();
  },
});

test('the dev inbox shows markup in a new message as text', async ({ page, inbox }) => {
  inbox.addMessage({
    channel: 'email',
    recipient: 'ana@example.com',
    title: '<b>Hi</b>',
    body: '<script>1</script>',
  });

  await expect(page.getByRole('heading', { name: '<b>Hi</b>' })).toBeVisible();
  await expect(page.getByText('<script>1</script>')).toBeVisible();
});

test('the dev inbox filters by channel', async ({ page, inbox }) => {
  inbox.addMessage({ channel: 'email', recipient: 'ana@example.com', title: 'Booked', body: 'By e-mail' });
  inbox.addMessage({ channel: 'sms', recipient: '(312) 555-0142', title: '', body: 'By text' });

  await page.getByRole('radio', { name: 'SMS' }).check();

  await expect(page.getByRole('region', { name: 'Messages' }).getByRole('listitem')).toHaveText([/By text/]);
});
