import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import type { IconName } from '../../../components/common/Icon';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/theme';

interface DestinationHeadingProps extends PropsWithChildren {
  icon: IconName;
  title: string;
}

/** Names the bank account or UPI ID that money goes to. */
export function DestinationHeading({
  icon,
  title,
  children,
}: DestinationHeadingProps) {
  return (
    <View style={styles.heading}>
      <Avatar icon={icon} />
      <AppText variant="title" style={layout.fill}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
