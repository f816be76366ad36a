import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../../components/common/Icon';
import { spacing } from '../../../../styles/theme';
import { useBoardLayout } from '../useBoardLayout';
import { BoardText } from './BoardText';

interface BoardMessageProps {
  icon: IconName;
  title: string;
  message: string;
}

export function BoardMessage({ icon, title, message }: BoardMessageProps) {
  const { scale } = useBoardLayout();
  return (
    <View
      style={[
        styles.content,
        { gap: spacing.sm * scale, paddingBottom: 54 * scale },
      ]}
    >
      <Icon name={icon} size={56 * scale} color="primaryLight" />
      <BoardText size={26} weight="semiBold" numberOfLines={2} isCentered>
        {title}
      </BoardText>
      <BoardText
        size={16}
        color="waitingRoomTextSecondary"
        numberOfLines={2}
        isCentered
      >
        {message}
      </BoardText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
