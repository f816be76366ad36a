import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { IconButton } from '../../../components/common/IconButton';
import { useCurrentMember } from '../../../contexts/CurrentMemberContext';
import { spacing } from '../../../styles/theme';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  return (
    <Card style={styles.card}>
      <Avatar name={member.name} size={56} />
      <View style={styles.details}>
        <AppText variant="title">
          {member.name || t('account.settings.noName')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {member.email}
        </AppText>
        <View style={styles.role}>
          <Chip tone="primary" label={t(`common.roles.${member.role}`)} />
        </View>
      </View>
      <IconButton
        icon="pencil-outline"
        color="primary"
        label={t('account.name.edit')}
        onPress={() => navigation.navigate('EditName')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  details: { flex: 1 },
  role: { flexDirection: 'row', marginTop: spacing.xs },
});
