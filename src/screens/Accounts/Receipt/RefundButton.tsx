import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../../components/common/Button';
import { useHasPermission } from '../../../contexts/CurrentMemberContext';
import type { TransactionView } from '../../../services/api';
import { isRefundable } from '../transactionDisplay';

interface RefundButtonProps {
  payment: TransactionView;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless this member can refund `payment`. */
export function RefundButton({ payment, style }: RefundButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useHasPermission('refund_payments') || !isRefundable(payment)) {
    return null;
  }
  return (
    <Button
      label={t('billing.refund.action')}
      icon="cash-refund"
      variant="dangerText"
      isCompact
      onPress={() => navigation.navigate('Refund', { payment })}
      style={style}
    />
  );
}
