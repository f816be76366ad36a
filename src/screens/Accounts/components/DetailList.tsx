import { StyleSheet, View } from 'react-native';

import { DetailRow } from '../../../components/common/DetailRow';
import { spacing } from '../../../styles/theme';
import type { Detail } from '../transactionDisplay';

export function DetailList({ details }: { details: Detail[] }) {
  return (
    <View style={styles.list}>
      {details.map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
