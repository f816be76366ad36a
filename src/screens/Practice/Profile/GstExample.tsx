import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { Section } from '../../../components/common/Section';
import { calculateGstPaise, formatPaise } from '../../../shared/utils/money';

const EXAMPLE_FEE_PAISE = 50_000;

export function GstExample({ basisPoints }: { basisPoints: number }) {
  const { t } = useTranslation();
  const gstPaise = calculateGstPaise(EXAMPLE_FEE_PAISE, basisPoints);
  return (
    <Section title={t('practice.gst.example')}>
      <Card>
        <DetailRow
          label={t('practice.gst.fee')}
          value={formatPaise(EXAMPLE_FEE_PAISE)}
        />
        <DetailRow
          label={t('practice.gst.gst')}
          value={formatPaise(gstPaise)}
        />
        <DetailRow
          label={t('practice.gst.total')}
          value={formatPaise(EXAMPLE_FEE_PAISE + gstPaise)}
        />
      </Card>
      <AppText variant="secondary" color="textSecondary">
        {t('practice.gst.appliesForward')}
      </AppText>
    </Section>
  );
}
