import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../../hooks/useServerClock';
import { countDaysBetween, formatDate } from '../../../shared/utils/dates';
import { spacing } from '../../../styles/theme';
import { MAX_PHOTO_COUNT } from '../Photos/photoLimits';
import type { PracticeOverview } from '../usePracticeOverview';
import { Tile } from './Tile';

const SLOT_WARNING_DAY_COUNT = 7;

export function TileGrid({ overview }: { overview: PracticeOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { checklistQuery, doctors, departments, photos, slotSummary, staff } =
    overview;
  const lastSlotDate = slotSummary?.lastSlotDate;
  const invitationCount = staff?.invitations.length ?? 0;
  const isProfileIncomplete = checklistQuery.data?.missingItems.some(
    item => item !== 'doctor',
  );
  const areSlotsRunningOut = lastSlotDate
    ? countDaysBetween(today, lastSlotDate) < SLOT_WARNING_DAY_COUNT
    : false;

  return (
    <View style={styles.grid}>
      <Tile
        icon="stethoscope"
        title={t('practice.home.doctors')}
        detail={
          doctors &&
          t('practice.home.activeDoctors', {
            count: doctors.filter(doctor => doctor.active).length,
          })
        }
        onPress={() => navigation.navigate('Doctors')}
      />
      <Tile
        icon="calendar-clock-outline"
        title={t('practice.home.slots')}
        detail={
          lastSlotDate
            ? t('practice.home.publishedTo', {
                date: formatDate(lastSlotDate, 'd MMM'),
              })
            : slotSummary && t('practice.home.noSlots')
        }
        chip={
          areSlotsRunningOut && {
            label: t('practice.home.runningOut'),
            tone: 'warning',
          }
        }
        onPress={() => navigation.navigate('Slots')}
      />
      <Tile
        icon="badge-account-outline"
        title={t('practice.home.staff')}
        detail={
          staff &&
          t('practice.home.members', {
            count: staff.items.filter(member => member.active).length,
          })
        }
        chip={
          invitationCount > 0 && {
            label: t('practice.home.invited', { count: invitationCount }),
            tone: 'info',
          }
        }
        onPress={() => navigation.navigate('Staff')}
      />
      <Tile
        icon="sitemap-outline"
        title={t('practice.home.departments')}
        detail={
          departments &&
          t('practice.home.departmentCount', { count: departments.length })
        }
        onPress={() => navigation.navigate('Departments')}
      />
      <Tile
        icon="image-multiple-outline"
        title={t('practice.home.profile')}
        detail={
          photos &&
          t('practice.photos.count', {
            count: photos.length,
            max: MAX_PHOTO_COUNT,
          })
        }
        chip={
          isProfileIncomplete && {
            label: t('practice.home.toFinish'),
            tone: 'warning',
          }
        }
        onPress={() => navigation.navigate('ClinicProfile')}
      />
      <Tile
        icon="qrcode"
        title={t('practice.home.qrCodes')}
        detail={t('practice.home.qrCodesHint')}
        onPress={() => navigation.navigate('QrCodes')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
