import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { formatPaise } from '../../../shared/utils/money';

// The length of "₹1,84,670.00", which is the most that fits a small phone at display size.
const MAX_DISPLAY_LENGTH = 12;

export function HeadlineAmount({ paise }: { paise: number }) {
  const text = formatPaise(paise);
  return (
    <AppText
      variant={text.length > MAX_DISPLAY_LENGTH ? 'heading' : 'display'}
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
      testID="headline-amount"
      style={styles.amount}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ amount: { alignSelf: 'stretch' } });
