import { useEffect, useRef, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { useDeviceServices } from '../../../contexts/DeviceServicesContext';
import type { ReportUpload } from '../../../services/api';
import { uploadImage } from '../../../services/api/imageUpload';
import type { LocalImage } from '../../../services/device/DeviceServices';
import { useAppDispatch } from '../../../shared/redux/hooks';

export type ReportDetails = Required<
  Pick<ReportUpload, 'caption' | 'sharedWithPatient'>
>;

export interface Upload {
  /** The report's id. Every attempt sends the same one, so a retry makes no duplicate. */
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

/** Uploads one image at a time. It owns the files that it is given, and deletes each. */
export function useUploadQueue(appointmentId: string) {
  const dispatch = useAppDispatch();
  const { images, crashReporter } = useDeviceServices();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [controllers] = useState(() => new Map<string, AbortController>());
  const [ownedFiles] = useState(() => new Set<LocalImage>());
  const lastUploadRef = useRef(Promise.resolve());

  function deleteFile(image: LocalImage) {
    ownedFiles.delete(image);
    images.deleteImage(image).catch(crashReporter.captureError);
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
    { id, image }: Upload,
    details: ReportDetails,
    signal: AbortSignal,
  ) {
    if (signal.aborted) {
      return;
    }
    updateUpload(id, { status: 'uploading' });
    try {
      await dispatch(
        uploadImage({
          path: `/appointments/${appointmentId}/reports`,
          image,
          fields: { id, ...details },
          signal,
          onProgress: progress => updateUpload(id, { progress }),
        }),
      );
      updateUpload(id, { status: 'uploaded' });
      deleteFile(image);
    } catch (error) {
      if (!signal.aborted) {
        updateUpload(id, { status: 'failed', error });
      }
    }
  }

  return {
    uploads,
    addUpload(image: LocalImage) {
      const upload: Upload = {
        id: generateUuid(),
        image,
        status: 'ready',
        progress: 0,
      };
      ownedFiles.add(image);
      setUploads(current => [...current, upload]);
    },
    startUpload(upload: Upload, details: ReportDetails) {
      const controller = new AbortController();
      controllers.set(upload.id, controller);
      updateUpload(upload.id, {
        status: 'queued',
        progress: 0,
        error: undefined,
      });
      lastUploadRef.current = lastUploadRef.current.then(() =>
        sendUpload(upload, details, controller.signal),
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
