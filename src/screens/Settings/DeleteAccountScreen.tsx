import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/common/QueryView';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { ListSkeleton } from '../../components/common/Skeleton';
import { usePreviewAccountDeletionQuery } from '../../services/api';
import { DeleteAccountForm } from './components/DeleteAccountForm';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const previewQuery = usePreviewAccountDeletionQuery();
  return (
    <ScrollScreen header={<ScreenHeader title={t('account.deletion.title')} />}>
      <QueryView query={previewQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {({ isLastAdmin }) => <DeleteAccountForm isLastAdmin={isLastAdmin} />}
      </QueryView>
    </ScrollScreen>
  );
}
