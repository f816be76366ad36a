import { createContext } from 'react';

import type { CurrentMember, Permission } from '../services/api';
import { useRequiredContext } from './useRequiredContext';

export const CurrentMemberContext = createContext<CurrentMember | null>(null);

/** Available on signed-in screens only. */
export function useCurrentMember(): CurrentMember {
  return useRequiredContext(CurrentMemberContext, 'CurrentMemberContext');
}

export function useHasPermission(permission: Permission): boolean {
  return useCurrentMember().permissions.includes(permission);
}
