import { Switch } from 'react-native';

import { colors } from '../../styles/theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  isDisabled,
  onChange,
}: SwitchRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.primaryLight }}
          thumbColor={value ? colors.primary : colors.surface}
          ios_backgroundColor={colors.inputBorder}
        />
      }
    />
  );
}
