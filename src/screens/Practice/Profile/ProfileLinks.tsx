import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/common/Avatar';
import { RowCard } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import {
  type ClinicView,
  useListClinicPhotosQuery,
} from '../../../services/api';
import { joinDetails } from '../../../shared/utils/text';
import { formatRate } from './gstRate';
import { MAX_PHOTO_COUNT } from '../Photos/photoLimits';

/** The parts of the profile that have screens of their own. */
export function ProfileLinks({ clinic }: { clinic: ClinicView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = useListClinicPhotosQuery().data?.items;
  return (
    <RowCard>
      <ListRow
        leading={<Avatar icon="image-multiple-outline" />}
        title={t('practice.photos.title')}
        subtitle={
          photos &&
          t('practice.photos.count', {
            count: photos.length,
            max: MAX_PHOTO_COUNT,
          })
        }
        onPress={() => navigation.navigate('ClinicPhotos')}
      />
      <ListRow
        leading={<Avatar icon="percent-outline" />}
        title={t('practice.gst.title')}
        subtitle={joinDetails(
          formatRate(clinic.gstRateBasisPoints),
          clinic.gstin,
        )}
        onPress={() => navigation.navigate('GstRate')}
      />
    </RowCard>
  );
}
