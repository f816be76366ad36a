import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { t } from '../../shared/i18n';

export function FlowScreen() {
  return <Screen header={<TabHeader title={t('common.tabs.Flow')} />} />;
}
