import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/theme';
import { BandOverlap } from './HeaderBand';

interface ScrollScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** A card that lies over the header's edge and scrolls with the content. */
  summary?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** From `usePullToRefresh`. */
  pullToRefresh?: { refreshing: boolean; onRefresh(): void };
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolling content that keeps the focused field above the keyboard. */
export function ScrollScreen({
  header,
  summary,
  footer,
  pullToRefresh,
  scrollRef,
  children,
}: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const paddingBottom = spacing.lg + (footer ? 0 : bottomInset);

  return (
    <View style={styles.screen}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        extraKeyboardSpace={-bottomInset}
        keyboardShouldPersistTaps="handled"
        refreshControl={pullToRefresh && <RefreshControl {...pullToRefresh} />}
        contentContainerStyle={styles.scrollContent}
      >
        {summary ? <BandOverlap>{summary}</BandOverlap> : null}
        <View style={[layout.column, styles.content, { paddingBottom }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[layout.column, styles.footerContent]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footerContent: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
});
