import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Returns the time in milliseconds, updated once a minute. */
export function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(() => Date.now());

  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), millisecondsInMinute);
    return () => clearInterval(intervalId);
  }, []);

  return currentTime;
}
