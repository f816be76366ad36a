import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentMember } from '../../contexts/CurrentMemberContext';
import { useNeedsRecoveryCodes } from '../../hooks/useNeedsRecoveryCodes';
import { layout } from '../../styles/layout';
import { colors, radii, sizes } from '../../styles/theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { HeaderBand } from './HeaderBand';
import { Touchable } from './Touchable';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  /** The line above the title. Defaults to the clinic's name. */
  overline?: string;
  actions?: ReactNode;
}

export function TabHeader({
  title,
  overline,
  actions,
  children,
}: TabHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  const needsRecoveryCodes = useNeedsRecoveryCodes();
  return (
    <HeaderBand>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText
            variant="secondary"
            color="textOnPrimarySecondary"
            numberOfLines={overline ? 2 : 1}
          >
            {overline ?? member.clinic.name}
          </AppText>
          <AppText
            role="heading"
            variant="heading"
            color="textOnPrimary"
            numberOfLines={1}
          >
            {title}
          </AppText>
        </View>
        {actions}
        <Touchable
          aria-label={t('common.settings')}
          accessibilityHint={
            needsRecoveryCodes ? t('account.recoveryCodes.reminder') : undefined
          }
          onPress={() => navigation.navigate('Settings')}
        >
          <Avatar name={member.name} tone="onBand" size={sizes.touchTarget} />
          {needsRecoveryCodes && <View style={styles.badge} />}
        </Touchable>
      </View>
      {children}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.accent,
  },
});
