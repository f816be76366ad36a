import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { getErrorMessage } from '../../../../shared/i18n/errorMessages';
import { layout } from '../../../../styles/layout';
import { radii, spacing } from '../../../../styles/theme';
import type { PhotoUpload } from '../usePhotoUploads';

interface PhotoUploadRowProps {
  upload: PhotoUpload;
  onRetry(): void;
  onDiscard(): void;
}

export function PhotoUploadRow({
  upload,
  onRetry,
  onDiscard,
}: PhotoUploadRowProps) {
  const { t } = useTranslation();
  const hasFailed = upload.error !== undefined;
  const title = t(
    hasFailed ? 'practice.photos.failed' : 'practice.photos.uploading',
  );
  return (
    <View style={[layout.row, styles.row]}>
      <Image source={{ uri: upload.image.uri }} style={styles.preview} />
      <View style={styles.status}>
        <AppText weight="semiBold">{title}</AppText>
        {hasFailed ? (
          <AppText role="alert" variant="secondary" color="error">
            {getErrorMessage(upload.error)}
          </AppText>
        ) : (
          <ProgressBar label={title} fraction={upload.progress} />
        )}
      </View>
      {hasFailed && (
        <>
          <IconButton
            icon="refresh"
            color="primary"
            label={t('common.retry')}
            onPress={onRetry}
          />
          <IconButton
            icon="close"
            label={t('practice.photos.discard')}
            onPress={onDiscard}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  preview: { width: 52, height: 52, borderRadius: radii.control },
  status: { flex: 1, gap: spacing.xs },
});
