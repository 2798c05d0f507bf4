import type { Signal } from './live-server';

/** Leaves room for the adapter's envelope within the 8,000-byte payload limit of NOTIFY. */
export const MAX_PACKET_BYTES = 7800;

/**
 * Splits `signals`, in order, into groups that each fit one NOTIFY, because each NOTIFY costs a query.
 * A larger signal gets a group of its own, which the adapter sends through a table.
 */
export function packSignals(signals: Signal[]): Signal[][] {
  const packets: Signal[][] = [];
  let packet: Signal[] = [];
  let freeBytes = 0;
  for (const signal of signals) {
    const signalBytes = Buffer.byteLength(`${JSON.stringify(signal)},`);
    if (signalBytes > freeBytes) {
      packet = [];
      packets.push(packet);
      freeBytes = MAX_PACKET_BYTES;
    }
    packet.push(signal);
    freeBytes -= signalBytes;
  }
  return packets;
}
