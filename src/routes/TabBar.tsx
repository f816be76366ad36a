import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import type { TabParamList } from '../shared/navigation';
import { layout } from '../styles/layout';
import { colors, radii, spacing } from '../styles/theme';

const ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'calendar-today',
  Flow: 'view-column-outline',
  Patients: 'account-multiple-outline',
  Practice: 'hospital-building',
  Accounts: 'currency-inr',
};

/** A role with a single tab gets only the bottom inset. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  if (state.routes.length === 1) {
    return <View style={{ height: insets.bottom }} />;
  }
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon name={ICONS[name]} size={24} color={color} />
              </View>
              <AppText
                variant="chip"
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, paddingVertical: spacing.sm, alignItems: 'center', gap: 2 },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.primaryTint },
});
