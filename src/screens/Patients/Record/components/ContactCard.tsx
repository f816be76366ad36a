import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { Button } from '../../../../components/common/Button';
import { RowCard } from '../../../../components/common/Card';
import { ListRow } from '../../../../components/common/ListRow';
import { Touchable } from '../../../../components/common/Touchable';
import { useCurrentMember } from '../../../../contexts/CurrentMemberContext';
import type { PatientRecord } from '../../../../services/api';
import { formatPhone } from '../../../../shared/utils/phone';
import { joinDetails } from '../../../../shared/utils/text';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/theme';
import { DueChip } from '../../components/DueChip';
import { RecallSheet } from '../../components/RecallSheet';
import { usePhoneCall } from '../../usePhoneCall';
import { useDescribeRecall } from '../../useRecordLabels';

interface ContactCardProps {
  record: PatientRecord;
  onRecallChange(): void;
}

function LabelledValue({ label, value }: { label: string; value: string }) {
  return (
    <View style={layout.fill}>
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="title">{value}</AppText>
    </View>
  );
}

/** The patient's number and open recalls. */
export function ContactCard({ record, onRecallChange }: ContactCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useCurrentMember();
  const { dialPhone } = usePhoneCall();
  const describeRecall = useDescribeRecall();
  const [openedId, setOpenedId] = useState<string | null>(null);

  const openedRecall = record.recalls.find(({ id }) => id === openedId);
  const doctorId = record.visits.find(visit => !visit.isReadOnly)?.appointment
    .doctorId;

  return (
    <>
      <RowCard>
        <View style={styles.row}>
          <Avatar icon="phone-outline" />
          <LabelledValue
            label={t('records.record.mobile')}
            value={formatPhone(record.phone)}
          />
          <Button
            label={t('records.call.action')}
            variant="secondary"
            isCompact
            onPress={() => dialPhone(record.phone)}
          />
        </View>
        {record.recalls.map(recall => (
          <Touchable
            key={recall.id}
            onPress={() => setOpenedId(recall.id)}
            style={styles.row}
          >
            <Avatar icon="calendar-refresh-outline" tone="warning" />
            <LabelledValue
              label={joinDetails(
                t('records.recall.dueBack'),
                recall.status === 'called' && t('records.recall.called'),
              )}
              value={describeRecall(recall)}
            />
            <DueChip dueOn={recall.dueOn} />
          </Touchable>
        ))}
        {doctorId && permissions.includes('create_recalls') && (
          <ListRow
            title={t('records.addRecall.title')}
            titleColor="primary"
            leading={<Avatar icon="calendar-refresh-outline" />}
            onPress={() =>
              navigation.navigate('AddRecall', {
                patientId: record.id,
                patientName: record.name,
                doctorId,
              })
            }
          />
        )}
      </RowCard>
      {openedRecall && (
        <RecallSheet
          recall={openedRecall}
          onChange={onRecallChange}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
