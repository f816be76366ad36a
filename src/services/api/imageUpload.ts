import type { DeviceServices, LocalImage } from '../device/DeviceServices';
import type { ApiError } from './apiError';
import type { ApiDependencies } from './baseApi';
import { toRequestError } from './requestError';

/** Android applies it to the whole request. It allows 15 MB at about 200 kbit/s. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export type UploadFields = Record<string, string | boolean>;

interface ImageUpload {
  path: string;
  /** Sent as the part `file`. */
  image: LocalImage;
  fields?: UploadFields;
  /** Aborting it cancels the upload, which then rejects. */
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

/**
 * A thunk that POSTs a multipart body, and rejects with an `ApiError`. It is not
 * an RTK Query mutation, because a pending one delays every cache invalidation.
 */
export function uploadImage<Result>(upload: ImageUpload) {
  const { path, image, fields = {}, signal, onProgress } = upload;
  return async (
    _dispatch: unknown,
    _getState: unknown,
    extra: ApiDependencies & { services: DeviceServices },
  ): Promise<Result> => {
    if (extra.isWriteBlocked()) {
      throw { code: 'offline', message: 'upload blocked' } satisfies ApiError;
    }
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      body.append(name, String(value));
    }
    await extra.services.images.appendImage(body, 'file', image);
    try {
      const response = await extra.client.post<Result>(path, body, {
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      return response.data;
    } catch (error) {
      throw toRequestError(error);
    }
  };
}
