import type { WaitEstimate } from '../../services/api';
import { t } from '.';
import { formatDuration } from './formatters';

/** "2 ahead, about 20 min" or "Next to be seen" */
export function formatWaitEstimate({ aheadCount, waitMinutes }: WaitEstimate) {
  return aheadCount === 0
    ? t('appointments.wait.next')
    : t('appointments.wait.estimate', {
        aheadCount,
        duration: formatDuration(Math.max(1, waitMinutes)),
      });
}
