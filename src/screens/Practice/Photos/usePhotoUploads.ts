import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { useDeviceServices } from '../../../contexts/DeviceServicesContext';
import type { ClinicPhotoView } from '../../../services/api';
import { appendCachedPhoto } from '../../../services/api/cache/practice';
import { uploadImage } from '../../../services/api/imageUpload';
import type { LocalImage } from '../../../services/device/DeviceServices';
import {
  findImageRejection,
  shrinkImage,
  toMegabytes,
} from '../../../services/device/imagePreparation';
import { useAppDispatch } from '../../../shared/redux/hooks';

export interface PhotoUpload {
  /** The photo's id, which a retry sends again. */
  id: string;
  image: LocalImage;
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

/** Uploads picked photos one at a time. A failed one stays until it is retried or discarded. */
export function usePhotoUploads() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { images, crashReporter } = useDeviceServices();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const [isPicking, setIsPicking] = useState(false);
  const [rejectionMessage, setRejectionMessage] = useState<string>();
  const controllerRef = useRef<AbortController>(null);
  const discardAll = useEffectEvent(() => uploads.forEach(discardUpload));

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    return () => {
      controller.abort();
      discardAll();
    };
  }, []);

  function patchUpload(id: string, patch: Partial<PhotoUpload>) {
    setUploads(items =>
      items.map(item => (item.id === id ? { ...item, ...patch } : item)),
    );
  }

  function discardUpload({ id, image }: PhotoUpload) {
    setUploads(items => items.filter(item => item.id !== id));
    images.deleteImage(image).catch(crashReporter.captureError);
  }

  async function sendUpload(upload: PhotoUpload) {
    const { id, image } = upload;
    patchUpload(id, { progress: 0, error: undefined });
    try {
      const photo = await dispatch(
        uploadImage<ClinicPhotoView>({
          path: '/clinic/photos',
          image,
          fields: { id },
          signal: controllerRef.current?.signal,
          onProgress: progress => patchUpload(id, { progress }),
        }),
      );
      dispatch(appendCachedPhoto(photo));
      discardUpload(upload);
    } catch (error) {
      patchUpload(id, { error });
    }
  }

  /** Returns null for a rejected file. */
  async function prepareUpload(
    original: LocalImage,
  ): Promise<PhotoUpload | null> {
    const rejection = findImageRejection(original);
    if (rejection) {
      const size = toMegabytes(original.sizeBytes);
      setRejectionMessage(
        t(`practice.photos.rejections.${rejection}`, { size }),
      );
      await images.deleteImage(original);
      return null;
    }
    return {
      id: generateUuid(),
      image: await shrinkImage(images, original),
      progress: 0,
    };
  }

  async function addPhotos(maxPhotoCount: number) {
    const newUploads: PhotoUpload[] = [];
    setRejectionMessage(undefined);
    setIsPicking(true);
    try {
      for (const original of await images.pickImages(maxPhotoCount)) {
        const upload = await prepareUpload(original);
        if (upload) {
          newUploads.push(upload);
        }
      }
    } catch (error) {
      crashReporter.captureError(error);
      setRejectionMessage(t('practice.photos.pickFailed'));
    }
    setIsPicking(false);
    setUploads(items => [...items, ...newUploads]);
    for (const upload of newUploads) {
      await sendUpload(upload);
    }
  }

  return {
    uploads,
    isPicking,
    rejectionMessage,
    addPhotos,
    sendUpload,
    discardUpload,
  };
}
