import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import type { IconName } from '../../../../components/common/Icon';
import type { AuditAction, AuditEntryView } from '../../../../services/api';
import { formatTime } from '../../../../shared/utils/dates';
import { joinDetails } from '../../../../shared/utils/text';
import { layout } from '../../../../styles/layout';
import { spacing, type Tone } from '../../../../styles/theme';

const ACTION_BADGES: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  view: { icon: 'eye-outline', tone: 'primary' },
  edit: { icon: 'pencil-outline', tone: 'warning' },
  report_upload: { icon: 'paperclip', tone: 'info' },
};

export function AuditEntryRow({ entry }: { entry: AuditEntryView }) {
  const { t } = useTranslation();
  const role = t(`common.roles.${entry.staffRole}`);
  return (
    <View accessible style={styles.row}>
      <Avatar {...ACTION_BADGES[entry.action]} />
      <View style={layout.fill}>
        <View style={styles.titleRow}>
          <AppText variant="title" style={layout.fill}>
            {entry.staffName || role}
          </AppText>
          <AppText variant="secondary" color="textSecondary" isTabular>
            {formatTime(entry.at)}
          </AppText>
        </View>
        <AppText variant="secondary">
          {t(`records.audit.actions.${entry.action}`, {
            name: entry.patientName,
          })}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(role, entry.device)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, flexDirection: 'row', gap: spacing.md },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
});
