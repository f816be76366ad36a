import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/common/Button';
import { SelectField } from '../../../../components/common/SelectField';
import type { DepartmentView } from '../../../../services/api';
import { spacing } from '../../../../styles/theme';
import { DepartmentSheet } from '../../Departments/DepartmentSheet';
import type { DoctorFormControl } from '../doctorSchema';

interface DepartmentFieldProps {
  control: DoctorFormControl;
  departments: DepartmentView[];
}

export function DepartmentField({
  control,
  departments,
}: DepartmentFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'departmentId',
  });
  const [isAdding, setIsAdding] = useState(false);
  return (
    <View>
      <SelectField
        label={t('practice.doctors.department')}
        options={departments.map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Button
        isCompact
        variant="text"
        icon="plus"
        label={t('practice.departments.new')}
        onPress={() => setIsAdding(true)}
        style={styles.addButton}
      />
      {isAdding && (
        <DepartmentSheet
          onSaved={({ id }) => field.onChange(id)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: {
    alignSelf: 'flex-start',
    paddingHorizontal: 0,
    marginBottom: -spacing.sm,
  },
});
