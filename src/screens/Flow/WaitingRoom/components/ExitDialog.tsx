import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { Notice } from '../../../../components/common/Notice';
import { useConfirmation } from '../../../../contexts/ConfirmationContext';
import { useExitWaitingRoomMutation } from '../../../../services/api';
import { getErrorMessage } from '../../../../shared/i18n/errorMessages';
import { useAppDispatch } from '../../../../shared/redux/hooks';
import { signOut } from '../../../../shared/redux/sessionThunks';
import { switchStage } from '../../../../shared/redux/waitingRoomStage';
import { layout } from '../../../../styles/layout';
import { colors, radii, spacing } from '../../../../styles/theme';
import { EXIT_PIN_LENGTH } from '../../exitPin';
import { Keypad } from './Keypad';

// A visitor who opens the dialog must not leave the tokens covered.
const IDLE_TIMEOUT_MS = 30_000;

export function ExitDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const [exitWaitingRoom, { error }] = useExitWaitingRoomMutation();
  const [exitPin, setExitPin] = useState('');
  const closeDialog = useEffectEvent(onClose);

  useEffect(() => {
    const timer = setTimeout(() => closeDialog(), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [exitPin]);

  async function appendDigit(digit: string) {
    const newPin = exitPin + digit;
    setExitPin(newPin);
    if (newPin.length < EXIT_PIN_LENGTH) {
      return;
    }
    const result = await exitWaitingRoom({
      exitPinRequest: { exitPin: newPin },
    });
    if (result.error) {
      setExitPin('');
    } else {
      await dispatch(switchStage('signedIn'));
    }
  }

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('queue.waitingRoom.forgot.title'),
      message: t('queue.waitingRoom.forgot.message'),
      confirmLabel: t('common.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  }

  return (
    <View
      aria-modal
      role="dialog"
      aria-label={t('queue.waitingRoom.exit.title')}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <View style={styles.prompt}>
            <AppText role="heading" variant="subheading">
              {t('queue.waitingRoom.exit.title')}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t('queue.waitingRoom.exit.message')}
            </AppText>
            <View
              accessible
              aria-label={t('queue.waitingRoom.exit.progress', {
                count: exitPin.length,
              })}
              style={layout.row}
            >
              {Array.from({ length: EXIT_PIN_LENGTH }, (_, index) => (
                <Icon
                  key={index}
                  name={index < exitPin.length ? 'circle' : 'circle-outline'}
                  size={26}
                  color="primary"
                />
              ))}
            </View>
            <Notice message={error && getErrorMessage(error)} />
            <View style={[layout.row, styles.actions]}>
              <Button
                label={t('common.cancel')}
                variant="secondary"
                isCompact
                onPress={onClose}
              />
              <Button
                label={t('queue.waitingRoom.forgot.label')}
                variant="text"
                isCompact
                onPress={confirmSignOut}
              />
            </View>
          </View>
          <Keypad
            isDisabled={exitPin.length === EXIT_PIN_LENGTH}
            onDigit={appendDigit}
            onDelete={() => setExitPin(exitPin.slice(0, -1))}
          />
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.waitingRoomBackground },
  content: {
    flexGrow: 1,
    padding: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {
    maxWidth: '100%',
    padding: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xl,
    borderRadius: radii.sheet,
  },
  prompt: { width: 264, gap: spacing.sm },
  actions: { marginTop: 'auto' },
});
