import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Avatar } from '../../../../components/common/Avatar';
import { Card, RowCard } from '../../../../components/common/Card';
import { FormTextField } from '../../../../components/common/FormTextField';
import { patientPhoneInput } from '../../../../components/common/inputPresets';
import { ListRow } from '../../../../components/common/ListRow';
import { QueryView } from '../../../../components/common/QueryView';
import { Section } from '../../../../components/common/Section';
import { ListSkeleton } from '../../../../components/common/Skeleton';
import { PatientFields } from '../../../../components/patients/PatientFields';
import { useToday } from '../../../../hooks/useServerClock';
import type { PatientList } from '../../../../services/api';
import { formatAgeAndSex } from '../../../../shared/i18n/formatters';
import { spacing } from '../../../../styles/theme';
import { NEW_PATIENT, type PatientSelection } from '../usePatientSelection';

interface PatientPickerProps {
  selection: PatientSelection;
  onLayout(event: LayoutChangeEvent): void;
}

export function PatientPicker({ selection, onLayout }: PatientPickerProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { form, hasValidPhone, searchQuery, isNewPatient } = selection;

  function renderMatches({ items }: PatientList) {
    if (items.length === 0) {
      return null;
    }
    return (
      <Section title={t('booking.matchCount', { count: items.length })}>
        <RowCard role="radiogroup">
          {items.map(patient => {
            const isSelected = patient.id === selection.patient?.id;
            return (
              <ListRow
                key={patient.id}
                title={patient.name}
                subtitle={formatAgeAndSex(patient, today)}
                leading={
                  <Avatar
                    name={patient.name}
                    tone={isSelected ? 'primary' : 'neutral'}
                  />
                }
                isSelected={isSelected}
                onPress={() => selection.pickPatient(patient.id)}
              />
            );
          })}
          {!isNewPatient && (
            <ListRow
              title={t('booking.addFamilyMember')}
              titleColor="primary"
              leading={<Avatar icon="account-plus-outline" />}
              trailing={null}
              onPress={() => selection.pickPatient(NEW_PATIENT)}
            />
          )}
        </RowCard>
      </Section>
    );
  }

  return (
    <View onLayout={onLayout} style={styles.picker}>
      <FormTextField
        control={form.control}
        name="phone"
        label={t('booking.phone')}
        {...patientPhoneInput}
      />
      {hasValidPhone && (
        <QueryView query={searchQuery} skeleton={<ListSkeleton rowCount={1} />}>
          {renderMatches}
        </QueryView>
      )}
      {isNewPatient && (
        <Section title={t('booking.newPatient')}>
          <Card>
            <PatientFields form={form} />
          </Card>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.lg } });
