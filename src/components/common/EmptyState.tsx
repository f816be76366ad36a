import { ScrollView, StyleSheet } from 'react-native';

import { Illustration, type IllustrationName } from '../../assets/Illustration';
import { spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Fills the free space, and scrolls where that is too small. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Illustration name={illustration} />
      <AppText role="heading" variant="subheading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button {...action} variant="secondary" style={styles.action} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: spacing.lg,
    paddingBottom: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.sm, minWidth: 140 },
});
