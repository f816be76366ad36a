import { StyleSheet, View } from 'react-native';

import { getInitials } from '../../shared/utils/names';
import { colors, radii, type Tone, tones } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface AvatarProps {
  /** Shown as initials. Without it, `icon` is shown. */
  name?: string;
  icon?: IconName;
  /** `onBand` is for the teal header. */
  tone?: Tone | 'onBand';
  size?: number;
}

export function Avatar({
  name = '',
  icon = 'account-outline',
  tone = 'primary',
  size = 40,
}: AvatarProps) {
  const initials = getInitials(name);
  const isOnBand = tone === 'onBand';
  const backgroundColor = isOnBand
    ? colors.primaryDark
    : tones[tone].background;
  const foreground = isOnBand
    ? ({ color: 'textOnPrimary' } as const)
    : { tone };
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      {initials ? (
        <AppText
          variant={size > 48 ? 'subheading' : 'body'}
          weight="semiBold"
          allowFontScaling={false}
          {...foreground}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name={icon} size={size * 0.55} {...foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
