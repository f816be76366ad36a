import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Sheet } from '../../../components/common/Sheet';
import { Touchable } from '../../../components/common/Touchable';
import { colors, radii, sizes, spacing } from '../../../styles/theme';
import { OpenWaitingRoomForm } from './OpenWaitingRoomForm';

export function WaitingRoomButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('queue.waitingRoom.title')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon name="television" size={20} color="textOnPrimary" />
        <AppText
          weight="semiBold"
          color="textOnPrimary"
          maxFontSizeMultiplier={1.2}
        >
          {t('queue.waitingRoom.title')}
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={t('queue.waitingRoom.open.title')}
          onClose={() => setIsSheetOpen(false)}
        >
          <OpenWaitingRoomForm />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryDark,
  },
});
