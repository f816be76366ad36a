import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  isUnlinkedDoctor,
  UnlinkedDoctorState,
} from '../../components/appointments/UnlinkedDoctorState';
import { patientPhoneInput } from '../../components/common/inputPresets';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TabHeader } from '../../components/common/TabHeader';
import { TextField } from '../../components/common/TextField';
import { PatientSearchResults } from '../../components/patients/PatientSearchResults';
import { useCurrentMember } from '../../contexts/CurrentMemberContext';
import {
  type PatientSummary,
  useListDueRecallsQuery,
  useListRecentPatientsQuery,
} from '../../services/api';
import { spacing } from '../../styles/theme';
import { RecallList } from './components/RecallList';
import { RecentPatientList } from './components/RecentPatientList';

export function PatientsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  const [phoneText, setPhoneText] = useState('');
  const [listName, setListName] = useState<'recent' | 'recalls'>('recent');
  // The feed reports neither list, so each return to the tab refetches them.
  const skip = !useIsFocused();
  const recentQuery = useListRecentPatientsQuery(undefined, { skip });
  const recallsQuery = useListDueRecallsQuery(undefined, { skip });

  const isSearching = phoneText.trim() !== '';
  const recallCount = recallsQuery.data?.items.length;

  function openRecord({ id }: PatientSummary) {
    navigation.navigate('PatientRecord', { patientId: id });
  }

  function renderContent() {
    if (isUnlinkedDoctor(member)) {
      return <UnlinkedDoctorState />;
    }
    if (isSearching) {
      return (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.results}
        >
          <PatientSearchResults phoneText={phoneText} onSelect={openRecord} />
        </ScrollView>
      );
    }
    // `data` outlasts `skip`, which keeps the list in place behind another screen.
    return listName === 'recent' ? (
      <QueryView query={{ ...recentQuery, currentData: recentQuery.data }}>
        {({ items }) => (
          <RecentPatientList
            patients={items}
            onSelect={openRecord}
            onRefresh={recentQuery.refetch}
          />
        )}
      </QueryView>
    ) : (
      <QueryView query={{ ...recallsQuery, currentData: recallsQuery.data }}>
        {({ items }) => (
          <RecallList
            recalls={items}
            onOpenRecord={openRecord}
            onRefresh={recallsQuery.refetch}
          />
        )}
      </QueryView>
    );
  }

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Patients')}>
          <TextField
            {...patientPhoneInput}
            label={t('records.search.label')}
            placeholder={t('records.search.label')}
            isLabelHidden
            icon="magnify"
            prefix={undefined}
            value={phoneText}
            onChangeText={setPhoneText}
          />
          {!isSearching && (
            <SegmentedControl<typeof listName>
              isOnBand
              label={t('records.views.label')}
              options={[
                { value: 'recent', label: t('records.views.recent') },
                {
                  value: 'recalls',
                  label: recallCount
                    ? t('records.views.recallsWithCount', {
                        count: recallCount,
                      })
                    : t('records.views.recalls'),
                },
              ]}
              value={listName}
              onChange={setListName}
            />
          )}
        </TabHeader>
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ results: { padding: spacing.lg } });
