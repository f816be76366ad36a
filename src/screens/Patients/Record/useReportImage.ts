import { useEffect, useEffectEvent, useState } from 'react';

import { useAuthorizedImage } from '../../../hooks/useAuthorizedImage';
import { isApiError } from '../../../services/api';

/** Images need a recent opening of the record; when that has expired, this opens it again. */
export function useReportImage(
  reportId: string,
  variant: 'image' | 'thumbnail',
  openRecord: () => Promise<void>,
) {
  const { uri, error, reload } = useAuthorizedImage(
    `/reports/${reportId}/${variant}`,
  );
  // One renewal an attempt, since each writes an audit entry.
  const [hasRenewed, setHasRenewed] = useState(false);
  const shouldRenew = isApiError(error, 'record_not_open') && !hasRenewed;
  const reloadImage = useEffectEvent(reload);

  useEffect(() => {
    if (!shouldRenew) {
      return;
    }
    let isCurrent = true;
    openRecord().then(() => {
      if (isCurrent) {
        reloadImage();
        setHasRenewed(true);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [shouldRenew, openRecord]);

  return {
    uri,
    hasFailed: error !== undefined && !shouldRenew,
    retry() {
      reload();
      setHasRenewed(false);
    },
  };
}
