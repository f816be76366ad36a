import { useState } from 'react';

import { useServerClock } from '../../hooks/useServerClock';

/** `countdown` is "14:59" while it runs, and null otherwise. */
export function useCountdown() {
  const [deadlineMs, setDeadlineMs] = useState(0);
  const remainingSeconds = useServerClock(() =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = String(remainingSeconds % 60).padStart(2, '0');

  return {
    countdown: remainingSeconds > 0 ? `${minutes}:${seconds}` : null,
    startCountdown: (durationSeconds: number) =>
      setDeadlineMs(Date.now() + durationSeconds * 1000),
  };
}
