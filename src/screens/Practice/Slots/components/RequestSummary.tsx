import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { DetailRow } from '../../../../components/common/DetailRow';
import { useDoctors } from '../../../../hooks/useDoctors';
import type { BulkSlotRequest } from '../../../../services/api';
import { formatDate, formatTimeOfDay } from '../../../../shared/utils/dates';
import { formatWeekday, ISO_WEEKDAYS, WHOLE_DAY } from '../bulkSlotForm';
import { buildCountValues } from '../slotDisplay';

interface RequestSummaryProps {
  request: BulkSlotRequest;
  slotCount: number;
}

export function RequestSummary({ request, slotCount }: RequestSummaryProps) {
  const { t } = useTranslation();
  const {
    action,
    startDate,
    endDate,
    startTime,
    endTime,
    weekdays,
    slotDurationMinutes,
  } = request;
  const doctors = useDoctors().filter(({ id }) =>
    request.doctorIds.includes(id),
  );
  const isWholeDay =
    startTime === WHOLE_DAY.startTime && endTime === WHOLE_DAY.endTime;
  const isOneDay = startDate === endDate;
  return (
    <Card>
      <View accessible>
        <AppText variant="display" isCentered>
          {buildCountValues(slotCount).number}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(`practice.bulk.willChange.${action}`, { count: slotCount })}
        </AppText>
      </View>
      <DetailRow
        label={t('practice.bulk.doctors')}
        value={doctors.map(doctor => doctor.shortName).join(', ')}
      />
      <DetailRow
        label={t('practice.bulk.dates')}
        value={
          isOneDay
            ? formatDate(startDate)
            : `${formatDate(startDate)} – ${formatDate(endDate)}`
        }
      />
      {!isOneDay && weekdays.length < ISO_WEEKDAYS.length && (
        <DetailRow
          label={t('practice.bulk.days')}
          value={weekdays.map(formatWeekday).join(', ')}
        />
      )}
      <DetailRow
        label={t('practice.bulk.hours')}
        value={
          isWholeDay
            ? t('practice.bulk.wholeDay')
            : `${formatTimeOfDay(startTime)} – ${formatTimeOfDay(endTime)}`
        }
      />
      {slotDurationMinutes !== undefined && (
        <DetailRow
          label={t('practice.bulk.length')}
          value={t('common.minutes', { minutes: slotDurationMinutes })}
        />
      )}
    </Card>
  );
}
