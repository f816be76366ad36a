import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { useAuthorizedImage } from '../../../../hooks/useAuthorizedImage';
import { colors, radii } from '../../../../styles/theme';

interface PhotoImageProps {
  photoId: string;
  variant: 'image' | 'thumbnail';
}

export function PhotoImage({ photoId, variant }: PhotoImageProps) {
  const { t } = useTranslation();
  const { uri, error } = useAuthorizedImage(
    `/clinic/photos/${photoId}/${variant}`,
  );
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon
          name={error ? 'image-broken-variant' : 'image-outline'}
          size={28}
          color="textSecondary"
        />
      )}
      {Boolean(error) && (
        <AppText variant="secondary" color="textSecondary">
          {t('practice.photos.loadFailed')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.divider,
  },
});
