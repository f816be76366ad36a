import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/common/Avatar';
import { RowCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { TabHeader } from '../../components/common/TabHeader';
import { useHasPermission } from '../../contexts/CurrentMemberContext';
import { spacing } from '../../styles/theme';
import { CompletionCard } from './components/CompletionCard';
import { TileGrid } from './components/TileGrid';
import { QrCodeViewer } from './QrCodes/QrCodeViewer';
import { usePracticeOverview } from './usePracticeOverview';

function PracticeMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overview = usePracticeOverview();
  return (
    <ScrollScreen
      header={<TabHeader title={t('common.tabs.Practice')} />}
      summary={<CompletionCard overview={overview} />}
      pullToRefresh={overview.pullToRefresh}
    >
      <View style={styles.menu}>
        <TileGrid overview={overview} />
        <RowCard>
          <ListRow
            leading={<Avatar icon="shield-search" />}
            title={t('practice.home.auditLog')}
            subtitle={t('practice.home.auditLogHint')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </RowCard>
      </View>
    </ScrollScreen>
  );
}

export function PracticeScreen() {
  const { t } = useTranslation();
  return useHasPermission('manage_practice') ? (
    <PracticeMenu />
  ) : (
    <QrCodeViewer header={<TabHeader title={t('practice.qr.title')} />} />
  );
}

const styles = StyleSheet.create({
  menu: { marginTop: -spacing.xs, gap: spacing.md },
});
