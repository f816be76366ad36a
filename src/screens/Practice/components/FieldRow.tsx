import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/theme';

/** Fields of equal width, side by side. */
export function FieldRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={layout.fill}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
