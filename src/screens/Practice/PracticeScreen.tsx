import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { t } from '../../shared/i18n';

export function PracticeScreen() {
  return <Screen header={<TabHeader title={t('common.tabs.Practice')} />} />;
}
