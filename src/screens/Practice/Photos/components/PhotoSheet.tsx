import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/common/Button';
import { Sheet } from '../../../../components/common/Sheet';
import { useRequestAction } from '../../../../hooks/useRequestAction';
import {
  useDeleteClinicPhotoMutation,
  useSetCoverPhotoMutation,
} from '../../../../services/api';
import { PhotoImage } from './PhotoImage';

interface PhotoSheetProps {
  photoId: string;
  title: string;
  isCover: boolean;
  onClose(): void;
}

export function PhotoSheet({
  photoId,
  title,
  isCover,
  onClose,
}: PhotoSheetProps) {
  const { t } = useTranslation();
  const runAction = useRequestAction();
  const [setCoverPhoto] = useSetCoverPhotoMutation();
  const [deletePhoto] = useDeleteClinicPhotoMutation();

  function makeCover() {
    onClose();
    runAction({
      sendRequest: () => setCoverPhoto({ photoId }).unwrap(),
      successMessage: t('practice.photos.coverSet'),
    });
  }

  function removePhoto() {
    onClose();
    runAction({
      confirmation: {
        title: t('practice.photos.removeTitle'),
        message: t('practice.photos.removeMessage'),
        confirmLabel: t('practice.photos.removeConfirm'),
        isDestructive: true,
      },
      sendRequest: () => deletePhoto({ photoId }).unwrap(),
      successMessage: t('practice.photos.removed'),
    });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <PhotoImage photoId={photoId} variant="image" />
      {!isCover && (
        <Button label={t('practice.photos.makeCover')} onPress={makeCover} />
      )}
      <Button
        variant="dangerText"
        label={t('practice.photos.remove')}
        onPress={removePhoto}
      />
    </Sheet>
  );
}
