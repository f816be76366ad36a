import { useEffect, useState } from 'react';

import { selectClockOffsetMs } from '../shared/redux/clockSlice';
import { useAppSelector } from '../shared/redux/hooks';
import { toIstDate } from '../shared/utils/dates';

const TICK_INTERVAL_MS = 1000;

/**
 * Derives a primitive from the server's current time, and re-renders only when
 * that value changes.
 */
export function useServerClock<Value extends string | number | boolean | null>(
  deriveValue: (nowMs: number) => Value,
): Value {
  const offsetMs = useAppSelector(selectClockOffsetMs);
  const value = deriveValue(Date.now() + offsetMs);
  const [, setRenderCount] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => {
      if (deriveValue(Date.now() + offsetMs) !== value) {
        setRenderCount(count => count + 1);
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deriveValue, offsetMs, value]);

  return value;
}

/** The current IST date; changes at IST midnight. */
export function useToday(): string {
  return useServerClock(toIstDate);
}
