import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import { layout } from '../../../../styles/layout';
import type { ImageIntake } from '../../../../hooks/useImageIntake';

interface ImageSourcesProps {
  /** How many more images fit. */
  remainingCount: number;
  intake: ImageIntake;
  onOpenCamera(): void;
}

export function ImageSources({
  remainingCount,
  intake,
  onOpenCamera,
}: ImageSourcesProps) {
  const { t } = useTranslation();
  const isFull = remainingCount === 0;
  return (
    <>
      <View style={layout.row}>
        <Button
          label={t('records.attach.camera')}
          icon="camera-outline"
          variant="secondary"
          isDisabled={isFull || intake.isPreparing}
          onPress={onOpenCamera}
          style={layout.fill}
        />
        <Button
          label={t('records.attach.gallery')}
          icon="image-multiple-outline"
          variant="secondary"
          isBusy={intake.isPreparing}
          isDisabled={isFull}
          onPress={() => intake.pickImages(remainingCount)}
          style={layout.fill}
        />
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t(isFull ? 'records.attach.full' : 'records.attach.limits')}
      </AppText>
      <Notice message={intake.errorMessage} />
    </>
  );
}
