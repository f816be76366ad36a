import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import type { ReportView } from '../../../../services/api';
import { colors, radii, spacing } from '../../../../styles/theme';
import { useReportImage } from '../useReportImage';

interface ReportThumbnailProps {
  report: ReportView;
  openRecord(): Promise<void>;
  onPress(): void;
}

export function ReportThumbnail({
  report,
  openRecord,
  onPress,
}: ReportThumbnailProps) {
  const { t } = useTranslation();
  const { uri, hasFailed } = useReportImage(report.id, 'thumbnail', openRecord);
  const caption = report.caption || t('records.report.untitled');
  const sharing = t(
    report.sharedWithPatient
      ? 'records.report.shared'
      : 'records.report.private',
  );
  return (
    <Touchable
      aria-label={t('records.report.labelFor', { caption, sharing })}
      onPress={onPress}
      style={styles.thumbnail}
    >
      <View style={styles.frame}>
        {uri ? (
          <Image source={{ uri }} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon
            name={hasFailed ? 'image-off-outline' : 'image-outline'}
            color="primaryLight"
          />
        )}
      </View>
      <AppText variant="chip" weight="medium" numberOfLines={1}>
        {caption}
      </AppText>
      <AppText variant="chip" weight="regular" color="textSecondary">
        {sharing}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 96 },
  frame: {
    height: 72,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
});
