import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '../../../../components/common/Sheet';
import { useDeviceServices } from '../../../../contexts/DeviceServicesContext';
import { useToday } from '../../../../hooks/useServerClock';
import { formatDate } from '../../../../shared/utils/dates';
import { spacing } from '../../../../styles/theme';
import { FilterPill } from './FilterPill';
import { MemberPicker } from './MemberPicker';
import { PatientFinder } from './PatientFinder';

export interface AuditSelection {
  member?: { id: string; name: string };
  patient?: { id: string; name: string };
  date?: string;
}

type FilterName = keyof AuditSelection;

interface AuditFiltersProps {
  selection: AuditSelection;
  onChange(selection: AuditSelection): void;
}

export function AuditFilters({ selection, onChange }: AuditFiltersProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceServices();
  const today = useToday();
  const [openedName, setOpenedName] = useState<FilterName | null>(null);
  const closePicker = () => setOpenedName(null);

  function applyChange(change: AuditSelection) {
    closePicker();
    onChange({ ...selection, ...change });
  }

  function renderPill(name: FilterName, valueText: string | undefined) {
    return (
      <FilterPill
        label={t(`records.audit.${name}`)}
        valueText={valueText}
        onOpen={() => setOpenedName(name)}
        onClear={() => applyChange({ [name]: undefined })}
      />
    );
  }

  return (
    <View style={styles.filters}>
      {renderPill('member', selection.member?.name)}
      {renderPill('patient', selection.patient?.name)}
      {renderPill('date', selection.date && formatDate(selection.date))}
      {openedName === 'member' && (
        <Sheet title={t('records.audit.member')} onClose={closePicker}>
          <MemberPicker onSelect={member => applyChange({ member })} />
        </Sheet>
      )}
      {openedName === 'patient' && (
        <Sheet title={t('records.audit.patient')} onClose={closePicker}>
          <PatientFinder onSelect={patient => applyChange({ patient })} />
        </Sheet>
      )}
      <DateTimePicker
        mode="date"
        isVisible={openedName === 'date'}
        value={today}
        maximumDate={today}
        onConfirm={date => applyChange({ date })}
        onCancel={closePicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});
