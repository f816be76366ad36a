import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/theme';

export function RecoveryCodesPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <View style={styles.message}>
        <Avatar icon="shield-alert-outline" tone="warning" />
        <View style={layout.fill}>
          <AppText variant="title">
            {t('account.recoveryCodes.promptTitle')}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('account.recoveryCodes.explanation')}
          </AppText>
        </View>
      </View>
      <Button
        label={t('account.recoveryCodes.promptAction')}
        isCompact
        onPress={() => navigation.navigate('RecoveryCodes')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.md },
});
