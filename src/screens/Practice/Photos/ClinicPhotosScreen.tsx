import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { RowCard } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useListClinicPhotosQuery } from '../../../services/api';
import { QueryScreen } from '../components/QueryScreen';
import { PhotoGrid } from './components/PhotoGrid';
import { PhotoUploadRow } from './components/PhotoUploadRow';
import { MAX_PHOTO_COUNT } from './photoLimits';
import { usePhotoUploads } from './usePhotoUploads';

export function ClinicPhotosScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const photosQuery = useListClinicPhotosQuery();
  const pullToRefresh = usePullToRefresh(photosQuery.refetch);
  const {
    uploads,
    isPicking,
    rejectionMessage,
    addPhotos,
    sendUpload,
    discardUpload,
  } = usePhotoUploads();
  useDiscardGuard(uploads.length > 0);
  const photoCount = photosQuery.data?.items.length ?? 0;
  const remainingCount = MAX_PHOTO_COUNT - photoCount - uploads.length;

  const header = (
    <ScreenHeader
      title={t('practice.photos.title')}
      subtitle={
        photosQuery.data &&
        t('practice.photos.count', { count: photoCount, max: MAX_PHOTO_COUNT })
      }
    />
  );
  const footer = (
    <>
      <Notice message={rejectionMessage} />
      {remainingCount <= 0 && (
        <Notice tone="neutral" message={t('errors.photo_limit_reached')} />
      )}
      <Button
        icon="image-plus"
        label={t('practice.photos.add')}
        isBusy={isPicking}
        isDisabled={isOffline || remainingCount <= 0}
        onPress={() => addPhotos(remainingCount)}
      />
    </>
  );

  return (
    <QueryScreen header={header} query={photosQuery}>
      {({ items }) => (
        <ScrollScreen
          header={header}
          footer={footer}
          pullToRefresh={pullToRefresh}
        >
          {uploads.length > 0 && (
            <RowCard>
              {uploads.map(upload => (
                <PhotoUploadRow
                  key={upload.id}
                  upload={upload}
                  onRetry={() => sendUpload(upload)}
                  onDiscard={() => discardUpload(upload)}
                />
              ))}
            </RowCard>
          )}
          {items.length > 0 && (
            <>
              <PhotoGrid photos={items} />
              <AppText variant="secondary" color="textSecondary">
                {t('practice.photos.hint')}
              </AppText>
            </>
          )}
          {items.length + uploads.length === 0 && (
            <EmptyState
              illustration="photo"
              title={t('practice.photos.empty.title')}
              message={t('practice.photos.empty.message')}
            />
          )}
        </ScrollScreen>
      )}
    </QueryScreen>
  );
}
