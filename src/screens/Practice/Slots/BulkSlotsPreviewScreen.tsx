import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { Section } from '../../../components/common/Section';
import { useToast } from '../../../contexts/ToastContext';
import {
  type BulkSlotResult,
  isApiError,
  useApplyBulkSlotsMutation,
  usePreviewBulkSlotsQuery,
} from '../../../services/api';
import { getErrorMessage } from '../../../shared/i18n/errorMessages';
import type { ScreenProps } from '../../../shared/navigation';
import { BookingRow } from '../components/BookingRow';
import { CardList } from '../../../components/common/CardList';
import { ListFooter } from '../components/ListFooter';
import { RequestSummary } from './components/RequestSummary';
import { SkippedSlots } from './components/SkippedSlots';
import { buildCountValues } from './slotDisplay';

export function BulkSlotsPreviewScreen({
  navigation,
  route,
}: ScreenProps<'BulkSlotsPreview'>) {
  const { request } = route.params;
  const { action } = request;
  const { t } = useTranslation();
  const showToast = useToast();
  const previewQuery = usePreviewBulkSlotsQuery({ bulkSlotRequest: request });
  const [applyBulkSlots, { data: result, error, isLoading }] =
    useApplyBulkSlotsMutation();
  const closeWithForm = () => navigation.pop(2);
  const changeDetails = {
    label: t('practice.bulk.change'),
    onPress: navigation.goBack,
  };

  function describeResult({ slotCount }: BulkSlotResult): string {
    return t(`practice.bulk.applied.${action}`, buildCountValues(slotCount));
  }

  /** With conflicts the screen stays open, so that they can be rescheduled. */
  async function applyRequest() {
    const { data } = await applyBulkSlots({ bulkSlotRequest: request });
    if (data?.conflicts.length === 0) {
      showToast({ message: describeResult(data) });
      if (navigation.isFocused()) {
        closeWithForm();
      }
    }
  }

  function renderSummary(preview: BulkSlotResult) {
    if (result?.conflicts.length) {
      const skippedText = t(
        'practice.bulk.skipped',
        buildCountValues(result.conflicts.length),
      );
      return (
        <Notice
          tone="success"
          message={`${describeResult(result)}. ${skippedText}`}
        />
      );
    }
    const isRangeEmpty =
      preview.slotCount + preview.existingCount + preview.rejectedCount === 0;
    return (
      <>
        <RequestSummary request={request} slotCount={preview.slotCount} />
        {isRangeEmpty && (
          <Notice tone="info" message={t(`practice.bulk.nothing.${action}`)} />
        )}
        <SkippedSlots preview={preview} />
      </>
    );
  }

  function renderButton({ slotCount }: BulkSlotResult) {
    if (result) {
      return <Button label={t('common.done')} onPress={closeWithForm} />;
    }
    if (slotCount === 0) {
      return <Button {...changeDetails} variant="secondary" />;
    }
    return (
      <Button
        label={t(`practice.bulk.apply.${action}`, buildCountValues(slotCount))}
        isBusy={isLoading}
        onPress={applyRequest}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`practice.bulk.titles.${action}`)}
          subtitle={result ? undefined : t('practice.bulk.preview')}
        />
      }
    >
      {isApiError(previewQuery.error, 'too_many_slots', 'doctor_inactive') ? (
        <EmptyState
          illustration="calendar"
          title={t('practice.bulk.refused')}
          message={getErrorMessage(previewQuery.error)}
          action={changeDetails}
        />
      ) : (
        <QueryView query={previewQuery}>
          {preview => (
            <>
              <CardList
                items={preview.conflicts}
                renderRow={appointment => (
                  <BookingRow appointment={appointment} />
                )}
                onRefresh={previewQuery.refetch}
                header={
                  <>
                    {renderSummary(preview)}
                    {preview.conflicts.length > 0 && (
                      <Section
                        title={t(
                          'practice.bulk.conflicts',
                          buildCountValues(preview.conflicts.length),
                        )}
                      >
                        <AppText variant="secondary" color="textSecondary">
                          {t('practice.bulk.conflictsReason')}
                        </AppText>
                      </Section>
                    )}
                  </>
                }
              />
              <ListFooter>
                <Notice message={error && getErrorMessage(error)} />
                {renderButton(preview)}
              </ListFooter>
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
