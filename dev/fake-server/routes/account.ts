import { Router } from 'express';

import type {
  AccountDeletionPreview,
  AuthenticatorReset,
  InvitationPreview,
  InvitationView,
  PasswordSession,
  RecoveryCodes,
  RecoveryCodeStatus,
  SignedInDeviceList,
  StaffList,
} from '../../../src/services/api';
import { buildInstant } from '../fixtures';
import type { FakeState, FakeUser } from '../state';
import { createSession } from './auth';

const MINUTES_PER_DAY = 24 * 60;

export const SAMPLE_CODE = '7K2M-9QXD-4TRB-8WNF';

export function buildInvitation(
  overrides: Partial<InvitationView> = {},
): InvitationView {
  return {
    id: 'invitation-imran',
    email: 'imran@example.com',
    role: 'frontdesk',
    expiresAt: buildInstant(7 * MINUTES_PER_DAY),
    ...overrides,
  };
}

export function buildStaffList(state: FakeState): StaffList {
  return {
    items: state.users.map(({ member: { id, name, email, role } }) => ({
      ...{ id, name, email, role },
      active: true,
      hasAuthenticator: true,
      isLastAdmin: role === 'admin',
    })),
    invitations: [buildInvitation()],
  };
}

function buildDeviceList(): SignedInDeviceList {
  return {
    items: [
      {
        id: 'session-pixel',
        device: 'Google Pixel 8',
        createdAt: buildInstant(-120),
        lastUsedAt: buildInstant(0),
        isCurrent: true,
      },
      {
        id: 'session-ipad',
        device: 'Apple iPad',
        createdAt: buildInstant(-3 * MINUTES_PER_DAY),
        lastUsedAt: buildInstant(-45),
        isCurrent: false,
      },
    ],
  };
}

/** Accepts any code. Invitations and recoveries lead to the front desk user's enrolment. */
export function createAccountRouter(state: FakeState): Router {
  const findDeskUser = () =>
    state.users.find(user => user.member.role === 'frontdesk') as FakeUser;
  const startEnrolment = (): PasswordSession => ({
    accessToken: createSession(state, findDeskUser(), false),
    isEnrolled: false,
  });

  const router = Router();

  function addRoute<Body>(
    method: 'get' | 'post' | 'put' | 'delete',
    path: string,
    buildBody?: () => Body,
  ) {
    router[method](path, (_request, response) =>
      buildBody ? response.json(buildBody()) : response.sendStatus(204),
    );
  }

  addRoute('post', '/auth/forgot');
  addRoute('post', '/auth/password/:action');
  addRoute('post', '/auth/recover', startEnrolment);
  addRoute('post', '/auth/invitation/accept', startEnrolment);
  addRoute<InvitationPreview>('post', '/auth/invitation/preview', () => {
    const { clinic, email, role } = findDeskUser().member;
    return { clinicName: clinic.name, email, role };
  });
  addRoute<RecoveryCodeStatus>('get', '/auth/recovery-codes', () => ({
    remainingCount: 10,
  }));
  addRoute<RecoveryCodes>('post', '/auth/recovery-codes', () => ({
    codes: [...'0123456789'].map(digit => SAMPLE_CODE.replace(/.$/, digit)),
  }));
  addRoute('get', '/auth/sessions', buildDeviceList);
  addRoute('delete', '/auth/sessions/:id');
  addRoute<AccountDeletionPreview>('get', '/me/deletion', () => ({
    isLastAdmin: false,
  }));
  addRoute('post', '/me/deletion');
  addRoute('get', '/staff', () => buildStaffList(state));
  addRoute('put', '/staff/:id/role');
  addRoute('post', '/staff/:id/deactivate');
  addRoute('post', '/staff/:id/reactivate');
  addRoute<AuthenticatorReset>(
    'post',
    '/staff/:id/reset-authenticator',
    () => ({
      code: SAMPLE_CODE,
    }),
  );
  addRoute('post', '/staff/invitations', buildInvitation);
  addRoute('post', '/staff/invitations/:id/resend', buildInvitation);
  addRoute('delete', '/staff/invitations/:id');

  return router;
}
