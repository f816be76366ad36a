import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '../../../../components/common/Card';
import { EmptyState } from '../../../../components/common/EmptyState';
import { Section } from '../../../../components/common/Section';
import { usePullToRefresh } from '../../../../hooks/usePullToRefresh';
import type { StaffList } from '../../../../services/api';
import { layout } from '../../../../styles/layout';
import { spacing } from '../../../../styles/theme';
import { buildListItems, isInvitation, type StaffListItem } from '../staffList';
import { InvitationRow } from './InvitationRow';
import { MemberRow } from './MemberRow';

interface StaffRosterProps {
  staff: StaffList;
  /** Receives the id of a member or of an invitation. */
  onOpen(id: string): void;
  onRefresh(): Promise<unknown>;
}

export function StaffRoster({ staff, onOpen, onRefresh }: StaffRosterProps) {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const hasColleagues = staff.items.length + staff.invitations.length > 1;

  function renderItem({ item }: ListRenderItemInfo<StaffListItem>) {
    if (item.kind === 'heading') {
      return (
        <View style={styles.heading}>
          <Section title={t(`account.staff.sections.${item.key}`)} />
        </View>
      );
    }
    const { entry, isFirst, isLast } = item;
    const onPress = () => onOpen(entry.id);
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {isInvitation(entry) ? (
          <InvitationRow invitation={entry} onPress={onPress} />
        ) : (
          <MemberRow member={entry} onPress={onPress} />
        )}
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={buildListItems(staff)}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      // A new invitation goes on top, and has to be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={layout.list}
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        hasColleagues ? null : (
          <EmptyState
            illustration="people"
            title={t('account.staff.emptyTitle')}
            message={t('account.staff.emptyMessage')}
          />
        )
      }
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.xl },
});
