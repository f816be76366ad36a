import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import { useServerClock } from '../../../../hooks/useServerClock';
import { formatTime } from '../../../../shared/utils/dates';
import { layout } from '../../../../styles/layout';
import { sizes, spacing } from '../../../../styles/theme';
import { useBoardLayout } from '../useBoardLayout';
import { BoardText } from './BoardText';

interface BoardHeaderProps {
  clinicName: string | undefined;
  /** Shown while the tokens may be out of date. */
  warning: string | undefined;
  onExit(): void;
}

export function BoardHeader({ clinicName, warning, onExit }: BoardHeaderProps) {
  const { t } = useTranslation();
  const { scale } = useBoardLayout();
  const time = useServerClock(formatTime);

  return (
    <View style={[layout.row, { height: 54 * scale }]}>
      <View style={layout.fill}>
        <BoardText role="heading" size={19} weight="semiBold">
          {clinicName}
        </BoardText>
        {warning && (
          <BoardText role="alert" size={14} weight="semiBold" color="accent">
            {warning}
          </BoardText>
        )}
      </View>
      <BoardText size={19} weight="semiBold" isTabular>
        {time}
      </BoardText>
      <Touchable
        aria-label={t('queue.waitingRoom.exit.label')}
        onPress={onExit}
        style={styles.exit}
      >
        <Icon
          name="lock-outline"
          size={18 * scale}
          color="waitingRoomTextSecondary"
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  exit: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
