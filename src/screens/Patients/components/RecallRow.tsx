import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { Touchable } from '../../../components/common/Touchable';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { RecallView } from '../../../services/api';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/theme';
import { useDescribeRecall } from '../useRecordLabels';
import { usePhoneCall } from '../usePhoneCall';
import { DueChip } from './DueChip';

interface RecallRowProps {
  recall: RecallView;
  onOpen(): void;
}

export function RecallRow({ recall, onOpen }: RecallRowProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const describeRecall = useDescribeRecall();
  const { callPatient, isFetchingPhone } = usePhoneCall();
  const { patient } = recall;
  return (
    <View style={styles.row}>
      <Touchable onPress={onOpen} style={styles.summary}>
        <Avatar name={patient.name} />
        <View style={layout.fill}>
          <AppText variant="title" numberOfLines={2}>
            {patient.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {describeRecall(recall)}
          </AppText>
          {recall.note ? (
            <AppText variant="secondary" numberOfLines={1}>
              {recall.note}
            </AppText>
          ) : null}
          <View style={styles.chips}>
            <DueChip dueOn={recall.dueOn} />
            {recall.status === 'called' && (
              <Chip tone="info" label={t('records.recall.called')} />
            )}
          </View>
        </View>
      </Touchable>
      <Button
        label={t('records.call.action')}
        accessibilityLabel={t('records.call.labelFor', { name: patient.name })}
        variant="secondary"
        isCompact
        isBusy={isFetchingPhone}
        isDisabled={isOffline}
        onPress={() => callPatient(patient.id)}
        style={styles.call}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.md, flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  chips: {
    marginTop: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  call: { minWidth: 68 },
});
