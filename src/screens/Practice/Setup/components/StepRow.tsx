import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../components/common/Avatar';
import { Chip } from '../../../../components/common/Chip';
import type { IconName } from '../../../../components/common/Icon';
import { ListRow } from '../../../../components/common/ListRow';

interface StepRowProps {
  icon: IconName;
  title: string;
  hint: string;
  isDone?: boolean;
  onPress(): void;
}

export function StepRow({ icon, title, hint, isDone, onPress }: StepRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        isDone ? <Avatar icon="check" tone="success" /> : <Avatar icon={icon} />
      }
      title={title}
      subtitle={isDone ? undefined : hint}
      trailing={
        isDone ? (
          <Chip label={t('practice.setup.isDone')} tone="success" />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
