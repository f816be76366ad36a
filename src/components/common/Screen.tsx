import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
}

/** A header above content that manages its own scrolling, such as a list. */
export function Screen({ header, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingBottom }]}>
      {header}
      <View style={[layout.fill, layout.column]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
