import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Touchable } from '../../../components/common/Touchable';
import type { CollectionSummary, OutstandingKind } from '../../../services/api';
import type { PeriodSelection } from '../../../shared/navigation/billing';
import { layout } from '../../../styles/layout';
import { spacing, type Tone } from '../../../styles/theme';

interface OutstandingLinksProps {
  selection: PeriodSelection;
  summary: CollectionSummary;
}

export function OutstandingLinks({
  selection,
  summary,
}: OutstandingLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderLink(
    kind: OutstandingKind,
    appointmentCount: number,
    tone: Tone,
  ) {
    const title = t(`billing.outstanding.${kind}.title`);
    return (
      <Touchable
        aria-label={`${title}, ${appointmentCount}`}
        onPress={() =>
          navigation.navigate('Outstanding', { ...selection, kind })
        }
        style={layout.fill}
      >
        <Card style={styles.card}>
          <AppText weight="medium" style={layout.fill}>
            {title}
          </AppText>
          <AppText
            variant="subheading"
            weight="bold"
            tone={appointmentCount > 0 ? tone : 'neutral'}
          >
            {appointmentCount}
          </AppText>
        </Card>
      </Touchable>
    );
  }

  return (
    <View style={styles.links}>
      {renderLink('done_unpaid', summary.doneUnpaidCount, 'warning')}
      {renderLink('refund_due', summary.refundDueCount, 'error')}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', gap: spacing.md },
  card: {
    flexGrow: 1,
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
