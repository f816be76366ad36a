import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { IconButton } from '../../../../components/common/IconButton';
import { ScreenHeader } from '../../../../components/common/ScreenHeader';
import { useHasPermission } from '../../../../contexts/CurrentMemberContext';
import { useToday } from '../../../../hooks/useServerClock';
import type { PatientRecord } from '../../../../services/api';
import { formatAgeAndSex } from '../../../../shared/i18n/formatters';
import { joinDetails } from '../../../../shared/utils/text';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/theme';

/** A longer name takes smaller type, so that the header leaves room for the visits. */
const MAX_HEADING_LENGTH = 20;

export function RecordHeader({ record }: { record: PatientRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const canEdit = useHasPermission('edit_patients');
  const canBook = useHasPermission('book_appointments');
  const { id: patientId, name, phone, birthYear, sex, visits } = record;

  return (
    <ScreenHeader
      actions={
        <>
          {canBook && (
            <IconButton
              icon="calendar-plus-outline"
              color="textOnPrimary"
              label={t('records.record.book')}
              onPress={() =>
                navigation.navigate('Booking', {
                  patient: { id: patientId, name },
                  doctorId: visits[0]?.appointment.doctorId,
                })
              }
            />
          )}
          {canEdit && (
            <IconButton
              icon="pencil-outline"
              color="textOnPrimary"
              label={t('records.record.edit')}
              onPress={() =>
                navigation.navigate('EditPatient', {
                  patientId,
                  identity: { name, phone, birthYear, sex },
                })
              }
            />
          )}
        </>
      }
    >
      <View style={styles.identity}>
        <Avatar name={name} tone="onBand" size={56} />
        <View style={layout.fill}>
          <AppText
            role="heading"
            variant={
              name.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading'
            }
            color="textOnPrimary"
            numberOfLines={3}
          >
            {name}
          </AppText>
          <AppText variant="secondary" color="textOnPrimarySecondary">
            {joinDetails(
              formatAgeAndSex(record, today),
              t('records.record.visitCount', { count: visits.length }),
            )}
          </AppText>
        </View>
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  identity: {
    marginTop: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
