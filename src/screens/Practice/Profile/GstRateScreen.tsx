import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { RowCard } from '../../../components/common/Card';
import { FormTextField } from '../../../components/common/FormTextField';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { Section } from '../../../components/common/Section';
import { SubmitFooter } from '../../../components/common/SubmitFooter';
import { useToast } from '../../../contexts/ToastContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  type ClinicView,
  isApiError,
  useGetClinicQuery,
  useUpdateClinicMutation,
} from '../../../services/api';
import { t } from '../../../shared/i18n';
import { QueryScreen } from '../components/QueryScreen';
import { GstExample } from './GstExample';
import { formatRate, parseRate } from './gstRate';

const PRESET_BASIS_POINTS = [0, 500, 1800];

const schema = z.object({
  rate: z
    .string()
    .transform(parseRate)
    .pipe(z.number(t('practice.gst.rateInvalid'))),
  // The server checks the format and the check character.
  gstin: z.string().trim(),
});

const header = <ScreenHeader title={t('practice.gst.title')} />;

function GstRateForm({ clinic }: { clinic: ClinicView }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [updateClinic] = useUpdateClinicMutation();
  const [isCustomRate, setIsCustomRate] = useState(
    !PRESET_BASIS_POINTS.includes(clinic.gstRateBasisPoints),
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      rate: formatRate(clinic.gstRateBasisPoints),
      gstin: clinic.gstin ?? '',
    },
  });
  const [rateText, gstinText] = useWatch({
    control: form.control,
    name: ['rate', 'gstin'],
  });
  const basisPoints = parseRate(rateText);
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async ({ rate, gstin }) => {
    const { error } = await updateClinic({
      clinicPatch: { gstRateBasisPoints: rate, gstin: gstin || null },
    });
    if (isApiError(error) && error.fieldErrors?.gstin) {
      form.setError(
        'gstin',
        { message: t('practice.gst.gstinInvalid') },
        { shouldFocus: true },
      );
      return;
    }
    if (error) {
      throw error;
    }
    markSaved();
    showToast({ message: t('practice.gst.saved', { rate: formatRate(rate) }) });
    navigation.goBack();
  });

  function selectPreset(preset: number) {
    setIsCustomRate(false);
    form.setValue('rate', formatRate(preset), { shouldDirty: true });
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <SubmitFooter
          label={t('practice.gst.confirm')}
          submission={submission}
        />
      }
    >
      <Notice tone="info" message={t('practice.gst.explanation')} />
      <Section title={t('practice.gst.rate')}>
        <RowCard role="radiogroup">
          {PRESET_BASIS_POINTS.map(preset => (
            <ListRow
              key={preset}
              title={preset === 0 ? t('practice.gst.none') : formatRate(preset)}
              isSelected={!isCustomRate && preset === basisPoints}
              onPress={() => selectPreset(preset)}
            />
          ))}
          <ListRow
            title={t('practice.gst.other')}
            isSelected={isCustomRate}
            onPress={() => setIsCustomRate(true)}
          />
        </RowCard>
      </Section>
      {isCustomRate && (
        <FormTextField
          control={form.control}
          name="rate"
          label={t('practice.gst.otherRate')}
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
      <FormTextField
        control={form.control}
        name="gstin"
        label={t('practice.gst.gstin')}
        hint={t('practice.gst.gstinHint')}
        autoCapitalize="characters"
      />
      {Boolean(basisPoints) && !gstinText.trim() && (
        <Notice tone="warning" message={t('practice.gst.gstinMissing')} />
      )}
      {basisPoints !== null && <GstExample basisPoints={basisPoints} />}
    </ScrollScreen>
  );
}

export function GstRateScreen() {
  const clinicQuery = useGetClinicQuery();
  return (
    <QueryScreen header={header} query={clinicQuery}>
      {clinic => <GstRateForm clinic={clinic} />}
    </QueryScreen>
  );
}
