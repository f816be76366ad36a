import type {
  InvitationView,
  StaffList,
  StaffMemberView,
} from '../../../services/api';

export type StaffEntry = InvitationView | StaffMemberView;
type SectionName = 'invited' | 'active' | 'deactivated';

export type StaffListItem =
  | { kind: 'heading'; key: SectionName }
  | {
      kind: 'row';
      key: string;
      entry: StaffEntry;
      isFirst: boolean;
      isLast: boolean;
    };

export function isInvitation(entry: StaffEntry): entry is InvitationView {
  return 'expiresAt' in entry;
}

/** A new owner has no name until the clinic setup asks for it. */
export function getDisplayName(member: StaffMemberView): string {
  return member.name || member.email;
}

function buildSection(
  name: SectionName,
  entries: StaffEntry[],
): StaffListItem[] {
  const rows = entries.map((entry, index) => ({
    kind: 'row' as const,
    key: entry.id,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return rows.length === 0 ? [] : [{ kind: 'heading', key: name }, ...rows];
}

export function buildListItems({
  items,
  invitations,
}: StaffList): StaffListItem[] {
  return [
    ...buildSection('invited', invitations),
    ...buildSection(
      'active',
      items.filter(member => member.active),
    ),
    ...buildSection(
      'deactivated',
      items.filter(member => !member.active),
    ),
  ];
}
