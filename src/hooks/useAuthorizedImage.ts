import { useDownloadImageQuery } from '../services/api/imageDownload';

/**
 * Fetches the image at the API's `path` with the session's token. `uri` is a data
 * URI, which the platform's image loader keeps out of its disk cache.
 */
export function useAuthorizedImage(path: string) {
  const { currentData, error, isFetching, refetch } = useDownloadImageQuery(
    path,
    // The image at a path never changes.
    { refetchOnMountOrArgChange: false },
  );
  return {
    uri: currentData,
    error: isFetching ? undefined : error,
    reload: refetch,
  };
}
