import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import {
  type ClinicPhotoView,
  useListClinicPhotosQuery,
} from '../../../services/api';
import { QueryScreen } from '../components/QueryScreen';
import { PhotoGrid } from './components/PhotoGrid';
import { UploadList } from '../../../components/uploads/UploadList';
import { MAX_PHOTO_COUNT } from './photoLimits';
import { useImageIntake } from '../../../hooks/useImageIntake';
import { useUploadQueue } from '../../../hooks/useUploadQueue';
import { appendCachedPhoto } from '../../../services/api/cache/practice';
import { useAppDispatch } from '../../../shared/redux/hooks';

export function ClinicPhotosScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const photosQuery = useListClinicPhotosQuery();
  const pullToRefresh = usePullToRefresh(photosQuery.refetch);
  const queue = useUploadQueue<ClinicPhotoView>(
    '/clinic/photos',
    (upload, photo) => {
      dispatch(appendCachedPhoto(photo));
      queue.removeUpload(upload);
    },
  );
  const intake = useImageIntake(image =>
    queue.startUpload(queue.addUpload(image)),
  );
  const { uploads } = queue;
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
      <Notice message={intake.errorMessage} />
      {remainingCount <= 0 && (
        <Notice tone="neutral" message={t('errors.photo_limit_reached')} />
      )}
      <Button
        icon="image-plus"
        label={t('practice.photos.add')}
        isBusy={intake.isPreparing}
        isDisabled={isOffline || remainingCount <= 0}
        onPress={() => intake.pickImages(remainingCount)}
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
          <UploadList queue={queue} onRetry={queue.startUpload} />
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
