import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../../components/common/Chip';
import { Touchable } from '../../../../components/common/Touchable';
import type { ClinicPhotoView } from '../../../../services/api';
import { spacing } from '../../../../styles/theme';
import { PhotoImage } from './PhotoImage';
import { PhotoSheet } from './PhotoSheet';

/** The cover at full width, above the other photos in two columns. */
export function PhotoGrid({ photos }: { photos: ClinicPhotoView[] }) {
  const { t } = useTranslation();
  const [openedId, setOpenedId] = useState<string | null>(null);
  return (
    <View style={styles.grid}>
      {photos.map(({ id }, index) => {
        const isCover = index === 0;
        const title = isCover
          ? t('practice.photos.coverPhoto')
          : t('practice.photos.photo', { number: index + 1 });
        return (
          <View key={id} style={[styles.cell, isCover && styles.coverCell]}>
            <Touchable aria-label={title} onPress={() => setOpenedId(id)}>
              <PhotoImage
                photoId={id}
                variant={isCover ? 'image' : 'thumbnail'}
              />
              {isCover && (
                <View style={styles.badge}>
                  <Chip label={t('practice.photos.cover')} tone="primary" />
                </View>
              )}
            </Touchable>
            {id === openedId && (
              <PhotoSheet
                photoId={id}
                title={title}
                isCover={isCover}
                onClose={() => setOpenedId(null)}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', padding: spacing.xs },
  coverCell: { width: '100%' },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
});
