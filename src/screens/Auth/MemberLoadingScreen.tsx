import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { HeaderBand } from '../../components/common/HeaderBand';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useAppDispatch } from '../../shared/redux/hooks';
import { signOut } from '../../shared/redux/sessionThunks';

type MemberLoadingScreenProps = Pick<ComponentProps<typeof QueryView>, 'query'>;

/** Shown until the signed-in member's role is known. */
export function MemberLoadingScreen({ query }: MemberLoadingScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen
      header={
        <HeaderBand>
          <AppText variant="heading" color="textOnPrimary">
            {t('common.appName')}
          </AppText>
        </HeaderBand>
      }
    >
      <QueryView query={query}>{() => null}</QueryView>
      {query.error !== undefined && (
        <Button
          label={t('common.signOut')}
          variant="text"
          onPress={() => dispatch(signOut())}
        />
      )}
    </Screen>
  );
}
