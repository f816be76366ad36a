import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { HeaderBand } from './HeaderBand';
import { IconButton } from './IconButton';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** `close` for a task that the user abandons, `back` otherwise. */
  exit?: 'back' | 'close';
  onExit?(): void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  exit = 'back',
  onExit,
  actions,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBand>
      <View style={styles.bar}>
        <IconButton
          icon={exit === 'back' ? 'arrow-left' : 'close'}
          color="textOnPrimary"
          label={t(`common.${exit}`)}
          onPress={onExit ?? navigation.goBack}
        />
        <View style={layout.fill}>
          {title ? (
            <AppText
              role="heading"
              variant="subheading"
              color="textOnPrimary"
              numberOfLines={1}
            >
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText
              variant="secondary"
              color="textOnPrimarySecondary"
              numberOfLines={1}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: -10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
