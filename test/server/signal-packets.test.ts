import type { Signal } from '@relevo/server/live/live-server';
import { MAX_PACKET_BYTES, packSignals } from '@relevo/server/live/signal-packets';
import { expect, test } from 'vitest';

function createSignal(roomNameLength: number): Signal {
  return { rooms: ['r'.repeat(roomNameLength)], topics: ['me'] };
}

test('signals share a packet until it is full', () => {
  const [first, second, third, fourth] = [3000, 3001, 3002, 3003].map(createSignal);
  expect(packSignals([first, second, third, fourth])).toEqual([
    [first, second],
    [third, fourth],
  ]);
});

test('an oversized signal gets a packet of its own', () => {
  const [first, oversized, last] = [1, MAX_PACKET_BYTES, 2].map(createSignal);
  expect(packSignals([first, oversized, last])).toEqual([[first], [oversized], [last]]);
});

test('no signals produce no packet', () => {
  expect(packSignals([])).toEqual([]);
});
