import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { layout } from '../../../styles/layout';
import { sizes, spacing } from '../../../styles/theme';

interface HourHeadingProps {
  label: string;
  /** The patients who are waiting in the rows above. Zero shows no link. */
  earlierWaitingCount: number;
  onShowWaiting(): void;
}

export function HourHeading({
  label,
  earlierWaitingCount,
  onShowWaiting,
}: HourHeadingProps) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <AppText
        role="heading"
        variant="secondary"
        weight="semiBold"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </AppText>
      {earlierWaitingCount > 0 && (
        <Touchable onPress={() => onShowWaiting()} style={styles.link}>
          <AppText variant="secondary" weight="semiBold" tone="warning">
            {t('today.earlierWaiting', { count: earlierWaitingCount })}
          </AppText>
          <Icon name="chevron-right" size={18} tone="warning" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, paddingTop: spacing.sm, paddingBottom: 6 },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
