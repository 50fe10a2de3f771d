import {useEffect, useState} from 'react';
import {MINUTE_MS} from '@domain/time';
import {useServices} from '@/shared/services/services';

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): Date {
  const {clock} = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return now;
}
