import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { toMegabytes } from '../../services/device/imagePreparation';
import { t } from '../../shared/i18n';
import { getErrorMessage } from '../../shared/i18n/errorMessages';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/theme';
import { isInProgress, type Upload } from '../../hooks/useUploadQueue';

const PREVIEW_SIZE = 52;

interface UploadRowProps {
  upload: Upload;
  /** Starts at 1. */
  position: number;
  onCancel(): void;
  onRetry(): void;
  onRemove(): void;
}

function describeUpload({ status, image, progress, error }: Upload): string {
  switch (status) {
    case 'ready':
      return t('uploads.megabytes', {
        size: toMegabytes(image.sizeBytes),
      });
    case 'failed':
      return getErrorMessage(error);
    case 'uploading':
      return progress < 1
        ? t('uploads.status.uploading', {
            percent: Math.floor(progress * 100),
          })
        : t('uploads.status.saving');
    default:
      return t(`uploads.status.${status}`);
  }
}

export function UploadRow({
  upload,
  position,
  onCancel,
  onRetry,
  onRemove,
}: UploadRowProps) {
  const { status, progress } = upload;
  const image = t('uploads.image', { number: position });
  const canRetry = status === 'failed' || status === 'cancelled';
  // Once the last byte is sent, the server stores the image even if the request is aborted.
  const canCancel = isInProgress(upload) && progress < 1;

  return (
    <View style={styles.row}>
      {status === 'uploaded' ? (
        <Avatar icon="check" tone="success" size={PREVIEW_SIZE} />
      ) : (
        <Image
          source={{ uri: upload.image.uri }}
          resizeMethod="resize"
          style={styles.preview}
        />
      )}
      <View style={[layout.fill, styles.texts]}>
        <AppText variant="title">{image}</AppText>
        <AppText
          role={status === 'failed' ? 'alert' : undefined}
          variant="secondary"
          color={status === 'failed' ? 'error' : 'textSecondary'}
        >
          {describeUpload(upload)}
        </AppText>
        {status === 'uploading' && (
          <ProgressBar label={image} fraction={progress} />
        )}
      </View>
      {canCancel && (
        <IconButton
          icon="close"
          label={t('uploads.cancelFor', { image })}
          onPress={onCancel}
        />
      )}
      {canRetry && (
        <IconButton
          icon="refresh"
          color="primary"
          label={t('uploads.retryFor', { image })}
          onPress={onRetry}
        />
      )}
      {(canRetry || status === 'ready') && (
        <IconButton
          icon="trash-can-outline"
          label={t('uploads.removeFor', { image })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.md,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { paddingLeft: spacing.md, paddingRight: spacing.sm, gap: 2 },
});
