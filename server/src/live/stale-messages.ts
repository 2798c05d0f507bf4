import type { Topic } from '@relevo/domain/live';

/** Keeps a message under the 8,000-byte payload limit of NOTIFY. */
const MAX_ROOMS_PER_MESSAGE = 150;

interface StaleMessage {
  rooms: string[];
  topics: Topic[];
}

/** Combines the rooms that have the same topics, so that the topics are sent once for all of them. */
export function groupStaleMessages(topicsByRoom: Map<string, Set<Topic>>): StaleMessage[] {
  const messages: StaleMessage[] = [];
  const latestMessageByTopics = new Map<string, StaleMessage>();
  for (const [room, topicSet] of topicsByRoom) {
    const topics = [...topicSet];
    let message = latestMessageByTopics.get(topics.join());
    if (!message || message.rooms.length === MAX_ROOMS_PER_MESSAGE) {
      message = { rooms: [], topics };
      messages.push(message);
      latestMessageByTopics.set(topics.join(), message);
    }
    message.rooms.push(room);
  }
  return messages;
}
