import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import type { LocalImage } from '../services/device/DeviceServices';
import {
  findImageRejection,
  shrinkImage,
  toMegabytes,
} from '../services/device/imagePreparation';

/** Checks and resizes new images. It passes each usable one to `onAccept`, and deletes the others. */
export function useImageIntake(onAccept: (image: LocalImage) => void) {
  const { t } = useTranslation();
  const { images, crashReporter } = useDeviceServices();
  const [isPreparing, setIsPreparing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function discardImage(image: LocalImage) {
    images.deleteImage(image).catch(crashReporter.captureError);
  }

  /** Returns the user's message if `original` is rejected. */
  async function addImage(original: LocalImage): Promise<string | null> {
    const rejection = findImageRejection(original);
    if (rejection) {
      discardImage(original);
      return t(`uploads.rejections.${rejection}`, {
        size: toMegabytes(original.sizeBytes),
      });
    }
    try {
      const image = await shrinkImage(images, original);
      (isMountedRef.current ? onAccept : discardImage)(image);
      return null;
    } catch {
      discardImage(original);
      return t('uploads.rejections.unreadable');
    }
  }

  /** `failureMessage` is shown if `getImages` rejects. */
  async function addImages(
    getImages: () => Promise<LocalImage[]>,
    failureMessage: string,
  ) {
    setErrorMessage(undefined);
    setIsPreparing(true);
    const messages = new Set<string | null>();
    try {
      // One at a time: a decoded photo takes tens of megabytes.
      for (const original of await getImages()) {
        messages.add(await addImage(original));
      }
    } catch (error) {
      crashReporter.captureError(error);
      messages.add(failureMessage);
    }
    setErrorMessage([...messages].filter(Boolean).join('\n') || undefined);
    setIsPreparing(false);
  }

  function pickImages(maxImageCount: number) {
    addImages(
      () => images.pickImages(maxImageCount),
      t('uploads.galleryFailed'),
    );
  }

  return { addImages, pickImages, isPreparing, errorMessage };
}

export type ImageIntake = ReturnType<typeof useImageIntake>;
