import { useEffect, useState } from 'react';

/** The device's time in epoch milliseconds. For elapsed time only: business dates come from the server. */
export function useCurrentTime(updateIntervalMs: number): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), updateIntervalMs);
    return () => clearInterval(timer);
  }, [updateIntervalMs]);
  return currentTime;
}
