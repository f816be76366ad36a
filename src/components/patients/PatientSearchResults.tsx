import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import {
  type PatientSummary,
  useSearchPatientsQuery,
} from '../../services/api';
import { parsePhone } from '../../shared/utils/phone';
import { RowCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { Section } from '../common/Section';
import { ListSkeleton } from '../common/Skeleton';
import { PatientRow } from './PatientRow';

interface PatientSearchResultsProps {
  /** As typed. */
  phoneText: string;
  onSelect(patient: PatientSummary): void;
}

export function PatientSearchResults({
  phoneText,
  onSelect,
}: PatientSearchResultsProps) {
  const { t } = useTranslation();
  const phone = parsePhone(phoneText);
  const searchQuery = useSearchPatientsQuery(
    phone === null ? skipToken : { patientSearchRequest: { phone } },
  );

  function renderEmptyState(reason: 'incomplete' | 'noMatch') {
    return (
      <EmptyState
        illustration="search"
        title={t(`records.search.${reason}.title`)}
        message={t(`records.search.${reason}.message`)}
      />
    );
  }

  if (phone === null) {
    return renderEmptyState('incomplete');
  }
  return (
    <QueryView query={searchQuery} skeleton={<ListSkeleton rowCount={2} />}>
      {({ items }) =>
        items.length === 0 ? (
          renderEmptyState('noMatch')
        ) : (
          <Section title={t('booking.matchCount', { count: items.length })}>
            <RowCard>
              {items.map(patient => (
                <PatientRow
                  key={patient.id}
                  patient={patient}
                  onPress={() => onSelect(patient)}
                />
              ))}
            </RowCard>
          </Section>
        )
      }
    </QueryView>
  );
}
