import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/common/QueryView';
import { Section } from '../../components/common/Section';
import { ListSkeleton } from '../../components/common/Skeleton';
import { useStartEnrolmentQuery } from '../../services/api';
import { AuthenticatorKey } from './components/AuthenticatorKey';
import { AuthLayout } from './components/AuthLayout';
import { CodeForm } from './components/CodeForm';
import { useSignInCancellation } from './useSignInCancellation';

export function EnrolmentScreen() {
  const { t } = useTranslation();
  const cancelSignIn = useSignInCancellation();
  const enrolmentQuery = useStartEnrolmentQuery();
  return (
    <AuthLayout
      icon="shield-key-outline"
      title={t('auth.enrolment.title')}
      subtitle={t('auth.enrolment.subtitle')}
      onBack={cancelSignIn}
    >
      <QueryView
        query={enrolmentQuery}
        skeleton={<ListSkeleton rowCount={3} />}
      >
        {enrolment => (
          <>
            <Section title={t('auth.enrolment.addStep')}>
              <AuthenticatorKey enrolment={enrolment} />
            </Section>
            <Section title={t('auth.enrolment.confirmStep')}>
              <CodeForm submitLabel={t('auth.enrolment.submit')} />
            </Section>
          </>
        )}
      </QueryView>
    </AuthLayout>
  );
}
