import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_TONES } from '../../../components/appointments/appointmentDisplay';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { spacing } from '../../../styles/theme';
import { FLOW_STATUSES, type FlowColumns } from '../flowColumns';

interface ColumnHeadingsProps {
  /** Undefined until the day has loaded. */
  columns: FlowColumns | undefined;
}

export function ColumnHeadings({ columns }: ColumnHeadingsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.headings}>
      {FLOW_STATUSES.map(status => {
        const label = t(`appointments.status.${status}`);
        const count = columns?.[status].length ?? '–';
        return (
          <Card
            key={status}
            accessible
            role="heading"
            aria-label={`${label}, ${count}`}
            style={styles.heading}
          >
            <AppText variant="heading" tone={STATUS_TONES[status]}>
              {count}
            </AppText>
            <AppText variant="secondary" color="textSecondary" isCentered>
              {label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', gap: spacing.sm },
  heading: {
    flex: 1,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    gap: 0,
  },
});
