import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { EmptyState } from '../../../../components/common/EmptyState';
import { IconButton } from '../../../../components/common/IconButton';
import { Notice } from '../../../../components/common/Notice';
import { Screen } from '../../../../components/common/Screen';
import { ScreenHeader } from '../../../../components/common/ScreenHeader';
import { Touchable } from '../../../../components/common/Touchable';
import { useDeviceServices } from '../../../../contexts/DeviceServicesContext';
import { useBackHandler } from '../../../../hooks/useBackHandler';
import type { CameraHandle } from '../../../../services/device/DeviceServices';
import { layout } from '../../../../styles/layout';
import { colors, radii, spacing } from '../../../../styles/theme';
import { useCameraPermission } from '../useCameraPermission';
import type { ImageIntake } from '../../../../hooks/useImageIntake';

interface CameraCaptureProps {
  patientName: string;
  imageCount: number;
  isFull: boolean;
  intake: ImageIntake;
  onClose(): void;
}

export function CameraCapture({
  patientName,
  imageCount,
  isFull,
  intake,
  onClose,
}: CameraCaptureProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { CameraView, permissions, crashReporter } = useDeviceServices();
  const permissionStatus = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useBackHandler(onClose);

  function capturePhoto() {
    const camera = cameraRef.current;
    if (camera) {
      intake.addImages(
        async () => [await camera.capturePhoto()],
        t('records.camera.captureFailed'),
      );
    }
  }

  function handleCameraError(error: Error) {
    crashReporter.captureError(error);
    setHasFailed(true);
  }

  const header = (
    <ScreenHeader
      title={t('records.camera.title')}
      subtitle={patientName}
      onExit={onClose}
    />
  );

  if (
    hasFailed ||
    permissionStatus === 'denied' ||
    permissionStatus === 'blocked'
  ) {
    const reason = hasFailed ? 'failed' : 'denied';
    const action = hasFailed
      ? { label: t('common.retry'), onPress: () => setHasFailed(false) }
      : {
          label: t('records.camera.openSettings'),
          onPress: permissions.openSettings,
        };
    return (
      <Screen header={header}>
        <EmptyState
          illustration="photo"
          title={t(`records.camera.${reason}.title`)}
          message={t(`records.camera.${reason}.message`)}
          action={action}
        />
      </Screen>
    );
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {header}
      <View style={layout.fill}>
        {permissionStatus === 'granted' && (
          <CameraView
            ref={cameraRef}
            isActive
            isTorchOn={isTorchOn}
            onError={handleCameraError}
            style={layout.fill}
          />
        )}
      </View>
      <View style={[layout.column, styles.controls]}>
        <Notice message={intake.errorMessage} />
        <AppText variant="secondary" color="textOnPrimarySecondary" isCentered>
          {t(isFull ? 'records.attach.full' : 'records.camera.hint')}
        </AppText>
        <View style={layout.row}>
          <View style={layout.fill}>
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
              color="textOnPrimary"
              label={t(
                isTorchOn
                  ? 'records.camera.torchOff'
                  : 'records.camera.torchOn',
              )}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
          <Touchable
            aria-label={t('records.camera.capture')}
            disabled={isFull || intake.isPreparing || permissionStatus === null}
            onPress={capturePhoto}
            style={[styles.shutter, isFull && styles.disabled]}
          >
            {intake.isPreparing && <ActivityIndicator color={colors.primary} />}
          </Touchable>
          <View style={styles.done}>
            {imageCount > 0 && (
              <Button
                label={t('records.camera.doneWithCount', { count: imageCount })}
                isCompact
                onPress={onClose}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.text },
  controls: { padding: spacing.lg, gap: spacing.md },
  shutter: {
    width: 72,
    height: 72,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 5,
    borderColor: colors.primaryLight,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.35 },
  done: { flex: 1, alignItems: 'flex-end' },
});
