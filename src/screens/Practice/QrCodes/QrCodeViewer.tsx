import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FilterChips } from '../../../components/common/FilterChips';
import { Notice } from '../../../components/common/Notice';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { useDoctors } from '../../../hooks/useDoctors';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useGetClinicQuery } from '../../../services/api';
import { colors, spacing } from '../../../styles/theme';
import { QueryScreen } from '../components/QueryScreen';
import { buildBookingUrl } from './poster';
import { usePosterPrinting } from './usePosterPrinting';

const CODE_TO_WINDOW_HEIGHT_RATIO = 0.3;

export function QrCodeViewer({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const clinicQuery = useGetClinicQuery();
  const pullToRefresh = usePullToRefresh(clinicQuery.refetch);
  const { printPoster, isPrinting } = usePosterPrinting();
  const doctors = useDoctors().filter(({ active }) => active);
  const [doctorId, setDoctorId] = useState<string | null>(null);
  const doctor = doctors.find(({ id }) => id === doctorId);

  return (
    <QueryScreen header={header} query={clinicQuery}>
      {clinic => (
        <ScrollScreen
          header={header}
          pullToRefresh={pullToRefresh}
          footer={
            <Button
              icon="printer-outline"
              label={t('practice.qr.print')}
              isBusy={isPrinting}
              onPress={() => printPoster(clinic, doctor)}
            />
          }
        >
          <View style={styles.chips}>
            <FilterChips
              options={[
                { value: null, label: t('practice.qr.wholeClinic') },
                ...doctors.map(({ id, shortName }) => ({
                  value: id,
                  label: shortName,
                })),
              ]}
              value={doctor?.id ?? null}
              onChange={setDoctorId}
            />
          </View>
          {clinic.status !== 'live' && (
            <Notice tone="warning" message={t('practice.qr.notLive')} />
          )}
          <Card style={styles.card}>
            <View>
              <AppText variant="subheading" isCentered>
                {(doctor ?? clinic).name}
              </AppText>
              <AppText variant="secondary" color="textSecondary" isCentered>
                {doctor?.specialty ?? t('practice.qr.anyDoctor')}
              </AppText>
            </View>
            <View
              accessible
              role="img"
              aria-label={t('practice.qr.image', {
                name: (doctor ?? clinic).name,
              })}
            >
              <QRCode
                value={buildBookingUrl(clinic, doctor)}
                size={Math.round(height * CODE_TO_WINDOW_HEIGHT_RATIO)}
                color={colors.text}
              />
            </View>
            <AppText variant="secondary" color="textSecondary" isCentered>
              {t('practice.qr.scanHint')}
            </AppText>
          </Card>
        </ScrollScreen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  card: { alignItems: 'center', gap: spacing.lg },
});
