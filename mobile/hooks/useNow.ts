import { useEffect, useState } from 'react';
import { useServerClock } from '@/state/server-clock';

/** The server's time in milliseconds, read again at this interval. */
export function useNow(everyMs = 30_000): number {
  const aheadMs = useServerClock((clock) => clock.aheadMs);
  const [deviceMs, setDeviceMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceMs(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return deviceMs + aheadMs;
}
