import { expect } from 'vitest';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';
import type { World } from '../support/world';

async function downloadCalendar(
  world: World,
  shiftColumns: Parameters<World['addShift']>[0],
): Promise<string> {
  const worker = await world.addWorker();
  const booking = await world.addBooking(worker, await world.addShift(shiftColumns));
  const response = await worker.get(`/bookings/${booking.id}/calendar.ics`);
  expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  return response.body.toString();
}

const unfoldLines = (content: string) => content.replaceAll('\r\n ', '').split(/\r\n|\r|\n/);

test('an overnight shift across a clock change is exported in UTC', async ({ world }) => {
  const content = await downloadCalendar(world, {
    startAt: chicago('2027-03-13 22:00'),
    endAt: chicago('2027-03-14 06:00'),
  });

  expect(content).toContain('DTSTART:20270314T040000Z\r\nDTEND:20270314T110000Z\r\n');
});

test('separators and line breaks in a site name stay inside the summary', async ({ world }) => {
  const site = await world.addSite({ name: 'A;B,C\\D\rEND:VEVENT\r\nBEGIN:VEVENT' });

  const lines = unfoldLines(await downloadCalendar(world, { site }));

  expect(lines).toContain('SUMMARY:Picker / packer · A\\;B\\,C\\\\D\\nEND:VEVENT\\nBEGIN:VEVENT');
});

test('multi-byte text is folded at 75 octets without loss', async ({ world }) => {
  const instructions = 'Recepción 倉庫 📦 '.repeat(20).trim();

  const content = await downloadCalendar(world, { instructions });

  expect(content.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(unfoldLines(content)).toContainEqual(expect.stringContaining(instructions));
});

test("another worker's calendar file returns 404", async ({ world }) => {
  const booking = await world.addBooking(await world.addWorker(), await world.addShift());
  const otherWorker = await world.addWorker();

  expect((await otherWorker.get(`/bookings/${booking.id}/calendar.ics`)).status).toBe(404);
});
