import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import type { IconName } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { spacing, type Tone, typography } from '../../../styles/theme';

interface TileProps {
  icon: IconName;
  title: string;
  /** Undefined until its data has loaded. */
  detail: string | undefined;
  chip?: false | { label: string; tone: Tone };
  onPress(): void;
}

export function Tile({ icon, title, detail, chip, onPress }: TileProps) {
  return (
    <Touchable
      aria-label={[title, detail, chip && chip.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <View style={styles.top}>
          <Avatar icon={icon} />
          {chip && <Chip {...chip} />}
        </View>
        <View>
          <AppText variant="title">{title}</AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.detail}
          >
            {detail}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1, padding: spacing.md, gap: 14 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  detail: { minHeight: typography.secondary.lineHeight },
});
