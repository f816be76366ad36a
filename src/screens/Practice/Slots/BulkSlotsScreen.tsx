import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { FormSegmentedField } from '../../../components/common/FormSegmentedField';
import { FormTextField } from '../../../components/common/FormTextField';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { type Doctor, useDoctors } from '../../../hooks/useDoctors';
import { useToday } from '../../../hooks/useServerClock';
import type { ScreenProps } from '../../../shared/navigation';
import {
  buildDefaultValues,
  BULK_ACTIONS,
  bulkSlotSchema,
  formatWeekday,
  hasTimeRange,
  ISO_WEEKDAYS,
} from './bulkSlotForm';
import { CheckboxChips } from './components/CheckboxChips';
import { NoDoctorsState } from '../../../components/doctors/NoDoctorsState';
import { RangeFields } from './components/RangeFields';

interface BulkSlotsFormProps extends ScreenProps<'BulkSlots'> {
  doctors: Doctor[];
}

function BulkSlotsForm({
  doctors,
  navigation,
  route: { params },
}: BulkSlotsFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(bulkSlotSchema),
    defaultValues: buildDefaultValues(
      params.action,
      params.doctorId ? [params.doctorId] : doctors.map(({ id }) => id),
      params.date ?? today,
    ),
  });
  const { field: actionField } = useController({ control, name: 'action' });
  const doctorIds = useController({ control, name: 'doctorIds' });
  const weekdays = useController({ control, name: 'weekdays' });
  const hours = useWatch({ control, name: 'hours' });
  const action = actionField.value;
  // Unfocused, the form is removed only by its preview, after the request was applied.
  useDiscardGuard(useIsFocused() && formState.isDirty);

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t(`practice.bulk.titles.${action}`)}>
          <SegmentedControl
            isOnBand
            label={t('practice.bulk.action')}
            options={BULK_ACTIONS.map(value => ({
              value,
              label: t(`practice.bulk.actions.${value}`),
            }))}
            value={action}
            onChange={actionField.onChange}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label={t('practice.bulk.preview')}
          onPress={handleSubmit(request =>
            navigation.navigate('BulkSlotsPreview', { request }),
          )}
        />
      }
    >
      <CheckboxChips
        label={t('practice.bulk.doctors')}
        options={doctors.map(({ id, shortName }) => ({
          value: id,
          label: shortName,
        }))}
        values={doctorIds.field.value}
        onChange={doctorIds.field.onChange}
        error={doctorIds.fieldState.error?.message}
      />
      <RangeFields control={control} mode="date" minimumDate={today} />
      <CheckboxChips
        isCompact
        label={t('practice.bulk.weekdays')}
        options={ISO_WEEKDAYS.map(value => ({
          value,
          label: formatWeekday(value),
        }))}
        values={weekdays.field.value}
        onChange={weekdays.field.onChange}
        error={weekdays.fieldState.error?.message}
      />
      {action !== 'publish' && (
        <FormSegmentedField
          control={control}
          name="hours"
          label={t('practice.bulk.hours')}
          options={[
            { value: 'wholeDay', label: t('practice.bulk.wholeDay') },
            { value: 'someHours', label: t('practice.bulk.someHours') },
          ]}
        />
      )}
      {hasTimeRange({ action, hours }) && (
        <RangeFields control={control} mode="time" />
      )}
      {action === 'publish' && (
        <FormTextField
          control={control}
          name="slotDurationMinutes"
          label={t('practice.bulk.duration')}
          hint={t('practice.bulk.durationHint')}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
    </ScrollScreen>
  );
}

export function BulkSlotsScreen(props: ScreenProps<'BulkSlots'>) {
  const { t } = useTranslation();
  const doctors = useDoctors().filter(({ active }) => active);
  if (doctors.length > 0) {
    return <BulkSlotsForm {...props} doctors={doctors} />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`practice.bulk.titles.${props.route.params.action}`)}
        />
      }
    >
      <NoDoctorsState />
    </Screen>
  );
}
