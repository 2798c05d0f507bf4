import type { Topic } from '@relevo/domain/live';
import { groupStaleMessages } from '@relevo/server/live/stale-messages';
import { expect, test } from 'vitest';

test('only rooms with the same topics share a message', () => {
  const topicsByRoom = new Map<string, Set<Topic>>([
    ['first', new Set(['earnings'])],
    ['second', new Set(['earnings', 'me'])],
    ['third', new Set(['earnings'])],
  ]);
  expect(groupStaleMessages(topicsByRoom)).toEqual([
    { rooms: ['first', 'third'], topics: ['earnings'] },
    { rooms: ['second'], topics: ['earnings', 'me'] },
  ]);
});

test('a message has at most 150 rooms', () => {
  const topicsByRoom = new Map<string, Set<Topic>>();
  for (let index = 0; index < 301; index++) topicsByRoom.set(`room-${index}`, new Set(['earnings']));
  expect(groupStaleMessages(topicsByRoom).map(({ rooms }) => rooms.length)).toEqual([150, 150, 1]);
});
