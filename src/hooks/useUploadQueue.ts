import { useEffect, useRef, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { type UploadFields, uploadImage } from '../services/api/imageUpload';
import type { LocalImage } from '../services/device/DeviceServices';
import { useAppDispatch } from '../shared/redux/hooks';

export interface Upload {
  /** The id of the resource that the upload creates. Every attempt sends the same one, so a retry makes no duplicate. */
  id: string;
  image: LocalImage;
  status:
    'ready' | 'queued' | 'uploading' | 'cancelled' | 'failed' | 'uploaded';
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

export function isInProgress({ status }: Upload): boolean {
  return status === 'queued' || status === 'uploading';
}

/** POSTs one image at a time to `path`. It owns the files that it is given, and deletes each. */
export function useUploadQueue<Result>(
  path: string,
  onUploaded?: (upload: Upload, result: Result) => void,
) {
  const dispatch = useAppDispatch();
  const { images, crashReporter } = useDeviceServices();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [controllers] = useState(() => new Map<string, AbortController>());
  const [ownedFiles] = useState(() => new Set<LocalImage>());
  const lastUploadRef = useRef(Promise.resolve());

  function deleteFile(image: LocalImage) {
    if (ownedFiles.delete(image)) {
      images.deleteImage(image).catch(crashReporter.captureError);
    }
  }

  useEffect(
    () => () => {
      controllers.forEach(controller => controller.abort());
      ownedFiles.forEach(image =>
        images.deleteImage(image).catch(crashReporter.captureError),
      );
    },
    [controllers, ownedFiles, images, crashReporter],
  );

  function updateUpload(id: string, changes: Partial<Upload>) {
    setUploads(current =>
      current.map(upload =>
        upload.id === id ? { ...upload, ...changes } : upload,
      ),
    );
  }

  async function sendUpload(
    upload: Upload,
    fields: UploadFields,
    signal: AbortSignal,
  ) {
    const { id, image } = upload;
    if (signal.aborted) {
      return;
    }
    updateUpload(id, { status: 'uploading' });
    try {
      const result = await dispatch(
        uploadImage<Result>({
          path,
          image,
          fields: { id, ...fields },
          signal,
          onProgress: progress => updateUpload(id, { progress }),
        }),
      );
      updateUpload(id, { status: 'uploaded' });
      deleteFile(image);
      onUploaded?.(upload, result);
    } catch (error) {
      if (!signal.aborted) {
        updateUpload(id, { status: 'failed', error });
      }
    }
  }

  return {
    uploads,
    addUpload(image: LocalImage): Upload {
      const upload: Upload = {
        id: generateUuid(),
        image,
        status: 'ready',
        progress: 0,
      };
      ownedFiles.add(image);
      setUploads(current => [...current, upload]);
      return upload;
    },
    startUpload(upload: Upload, fields: UploadFields = {}) {
      const controller = new AbortController();
      controllers.set(upload.id, controller);
      updateUpload(upload.id, {
        status: 'queued',
        progress: 0,
        error: undefined,
      });
      lastUploadRef.current = lastUploadRef.current.then(() =>
        sendUpload(upload, fields, controller.signal),
      );
    },
    cancelUpload({ id }: Upload) {
      controllers.get(id)?.abort();
      updateUpload(id, { status: 'cancelled' });
    },
    removeUpload({ id, image }: Upload) {
      deleteFile(image);
      setUploads(current => current.filter(upload => upload.id !== id));
    },
  };
}

export type UploadQueue = ReturnType<typeof useUploadQueue>;
