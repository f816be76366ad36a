import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Icon } from '../../../../components/common/Icon';
import type { ReportView } from '../../../../services/api';
import { colors, spacing } from '../../../../styles/theme';
import { useReportImage } from '../useReportImage';
import { ZoomableImage } from './ZoomableImage';

interface ReportImageProps {
  report: ReportView;
  label: string;
  openRecord(): Promise<void>;
}

export function ReportImage({ report, label, openRecord }: ReportImageProps) {
  const { t } = useTranslation();
  const { uri, hasFailed, retry } = useReportImage(
    report.id,
    'image',
    openRecord,
  );
  if (uri) {
    return (
      <ZoomableImage uri={uri} label={label} pixelCount={report.pixelCount} />
    );
  }
  return (
    <View style={styles.placeholder}>
      {hasFailed ? (
        <>
          <Icon name="image-off-outline" size={48} color="primaryLight" />
          <AppText role="alert" color="textOnPrimary">
            {t('records.report.loadFailed')}
          </AppText>
          <Button
            label={t('common.retry')}
            variant="secondary"
            onPress={retry}
          />
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.primaryLight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
