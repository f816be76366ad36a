import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import { DateTimeField } from '../../components/common/DateTimeField';
import { Field } from '../../components/common/Field';
import { FormTextField } from '../../components/common/FormTextField';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SelectField } from '../../components/common/SelectField';
import { SubmitFooter } from '../../components/common/SubmitFooter';
import { useCurrentMember } from '../../contexts/CurrentMemberContext';
import { useToast } from '../../contexts/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDoctors } from '../../hooks/useDoctors';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToday } from '../../hooks/useServerClock';
import { useCreateRecallMutation } from '../../services/api';
import type { ScreenProps } from '../../shared/navigation';
import { formatDate } from '../../shared/utils/dates';
import { createTextField } from '../../shared/validation/fields';
import { calculateDueDate, RECALL_PERIODS } from './recallPeriods';

const MAX_NOTE_LENGTH = 500;

export function AddRecallScreen({
  navigation,
  route,
}: ScreenProps<'AddRecall'>) {
  const { patientId, patientName, doctorId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const showToast = useToast();
  const { role } = useCurrentMember();
  const doctors = useDoctors().filter(
    ({ id, active }) => active || id === doctorId,
  );
  const [createRecall] = useCreateRecallMutation();
  // One id for every attempt, so that a retry after a lost response saves once.
  const [recallId] = useState(() => generateUuid());

  const form = useForm({
    resolver: zodResolver(
      z.object({
        doctorId: z.string(),
        dueOn: z
          .string()
          .refine(date => date >= today, t('records.addRecall.pastDate')),
        note: createTextField(MAX_NOTE_LENGTH),
      }),
    ),
    defaultValues: {
      doctorId,
      dueOn: calculateDueDate(today, 'week'),
      note: '',
    },
  });
  const dueOn = useController({ control: form.control, name: 'dueOn' });
  const doctor = useController({ control: form.control, name: 'doctorId' });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmit(form, async values => {
    await createRecall({
      recallRequest: { id: recallId, patientId, ...values },
    }).unwrap();
    showToast({
      message: t('records.addRecall.saved', {
        name: patientName,
        date: formatDate(values.dueOn),
      }),
    });
    markSaved();
    navigation.goBack();
  });

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          exit="close"
          title={t('records.addRecall.title')}
          subtitle={patientName}
        />
      }
      footer={
        <SubmitFooter
          label={t('records.addRecall.save')}
          submission={submission}
        />
      }
    >
      <Field label={t('records.addRecall.period')}>
        <SegmentedControl
          label={t('records.addRecall.period')}
          options={RECALL_PERIODS.map(period => ({
            value: calculateDueDate(today, period),
            label: t(`records.addRecall.periods.${period}`),
          }))}
          value={dueOn.field.value}
          onChange={dueOn.field.onChange}
        />
      </Field>
      <DateTimeField
        mode="date"
        label={t('records.addRecall.date')}
        hint={t('records.addRecall.dateHint')}
        error={dueOn.fieldState.error?.message}
        minimumDate={today}
        value={dueOn.field.value}
        onChange={dueOn.field.onChange}
      />
      {role !== 'doctor' && doctors.length > 1 && (
        <SelectField
          label={t('records.addRecall.doctor')}
          options={doctors.map(({ id, name }) => ({ value: id, label: name }))}
          value={doctor.field.value}
          onChange={doctor.field.onChange}
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t('records.addRecall.note')}
        hint={t('records.addRecall.noteHint')}
        multiline
      />
    </ScrollScreen>
  );
}
