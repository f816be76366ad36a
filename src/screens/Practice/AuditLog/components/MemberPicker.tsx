import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../components/common/Avatar';
import { RowCard } from '../../../../components/common/Card';
import { ListRow } from '../../../../components/common/ListRow';
import { QueryView } from '../../../../components/common/QueryView';
import { ListSkeleton } from '../../../../components/common/Skeleton';
import { useListStaffQuery } from '../../../../services/api';

interface MemberPickerProps {
  onSelect(member: { id: string; name: string }): void;
}

export function MemberPicker({ onSelect }: MemberPickerProps) {
  const { t } = useTranslation();
  const staffQuery = useListStaffQuery();
  return (
    <QueryView query={staffQuery} skeleton={<ListSkeleton rowCount={3} />}>
      {({ items }) => (
        <RowCard>
          {items.map(({ id, name, email, role }) => (
            <ListRow
              key={id}
              title={name || email}
              subtitle={t(`common.roles.${role}`)}
              leading={<Avatar name={name} />}
              onPress={() => onSelect({ id, name: name || email })}
            />
          ))}
        </RowCard>
      )}
    </QueryView>
  );
}
