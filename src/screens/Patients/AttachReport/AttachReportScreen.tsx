import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { RowCard } from '../../../components/common/Card';
import { FormTextField } from '../../../components/common/FormTextField';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { Section } from '../../../components/common/Section';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useToast } from '../../../contexts/ToastContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../../shared/navigation';
import { formatDateTime } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';
import { createTextField } from '../../../shared/validation/fields';
import { layout } from '../../../styles/layout';
import { CameraCapture } from './components/CameraCapture';
import { ImageSources } from './components/ImageSources';
import { UploadList } from '../../../components/uploads/UploadList';
import { useImageIntake } from '../../../hooks/useImageIntake';
import {
  isInProgress,
  type Upload,
  useUploadQueue,
} from '../../../hooks/useUploadQueue';

const MAX_IMAGE_COUNT = 10;

const detailsSchema = z.object({
  caption: createTextField(),
  sharedWithPatient: z.boolean(),
});

export function AttachReportScreen({
  navigation,
  route,
}: ScreenProps<'AttachReport'>) {
  const {
    id: appointmentId,
    patientName,
    doctorName,
    startsAt,
  } = route.params.appointment;
  const { t } = useTranslation();
  const showToast = useToast();
  const queue = useUploadQueue(`/appointments/${appointmentId}/reports`);
  const intake = useImageIntake(queue.addUpload);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { caption: '', sharedWithPatient: true },
  });
  const { field: sharing } = useController({
    control: form.control,
    name: 'sharedWithPatient',
  });

  const { uploads } = queue;
  const remainingUploads = uploads.filter(
    ({ status }) => status !== 'uploaded',
  );
  const isUploading = uploads.some(isInProgress);
  // One caption and one sharing choice hold for the whole batch.
  const areDetailsLocked =
    isUploading || remainingUploads.length < uploads.length;
  const isComplete =
    uploads.length > 0 &&
    remainingUploads.length === 0 &&
    !intake.isPreparing &&
    !isCameraOpen;
  const markSaved = useDiscardGuard(
    remainingUploads.length > 0 || form.formState.isDirty,
  );

  const finishBatch = useEffectEvent(() => {
    showToast({
      message: t(
        sharing.value ? 'records.attach.shared' : 'records.attach.private',
        {
          count: uploads.length,
          name: patientName,
        },
      ),
    });
    markSaved();
    navigation.goBack();
  });

  useEffect(() => {
    if (isComplete) {
      finishBatch();
    }
  }, [isComplete]);

  function startUploads(selectedUploads: Upload[]) {
    form.handleSubmit(details =>
      selectedUploads.forEach(upload => queue.startUpload(upload, details)),
    )();
  }

  if (isCameraOpen) {
    return (
      <CameraCapture
        patientName={patientName}
        imageCount={uploads.length}
        isFull={uploads.length === MAX_IMAGE_COUNT}
        intake={intake}
        onClose={() => setIsCameraOpen(false)}
      />
    );
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader exit="close" title={t('records.attach.title')}>
          <View style={layout.row}>
            <Avatar name={patientName} tone="onBand" />
            <View style={layout.fill}>
              <AppText variant="title" color="textOnPrimary" numberOfLines={2}>
                {patientName}
              </AppText>
              <AppText
                variant="secondary"
                color="textOnPrimarySecondary"
                numberOfLines={1}
              >
                {joinDetails(formatDateTime(startsAt), doctorName)}
              </AppText>
            </View>
          </View>
        </ScreenHeader>
      }
      footer={
        <>
          {/* Beside Upload, so that nobody shares a report without seeing the switch. */}
          <RowCard>
            <SwitchRow
              title={t('records.report.share')}
              subtitle={t(
                sharing.value
                  ? 'records.report.sharedHint'
                  : 'records.report.privateHint',
              )}
              value={sharing.value}
              isDisabled={areDetailsLocked}
              onChange={sharing.onChange}
            />
          </RowCard>
          <Button
            label={
              remainingUploads.length === 0
                ? t('records.attach.upload')
                : t('records.attach.uploadCount', {
                    count: remainingUploads.length,
                  })
            }
            isBusy={isUploading}
            isDisabled={remainingUploads.length === 0}
            onPress={() => startUploads(remainingUploads)}
          />
        </>
      }
    >
      <Section
        title={t('records.attach.imageCount', {
          count: uploads.length,
          max: MAX_IMAGE_COUNT,
        })}
      >
        <ImageSources
          remainingCount={MAX_IMAGE_COUNT - uploads.length}
          intake={intake}
          onOpenCamera={() => setIsCameraOpen(true)}
        />
        <UploadList queue={queue} onRetry={upload => startUploads([upload])} />
      </Section>
      <FormTextField
        control={form.control}
        name="caption"
        label={t('records.attach.caption')}
        placeholder={t('records.attach.captionPlaceholder')}
        returnKeyType="done"
        readOnly={areDetailsLocked}
      />
    </ScrollScreen>
  );
}
