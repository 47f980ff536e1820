import {passwordChange} from './accounts';
import {APP_ROLES, type Endpoint} from './endpoint';

/** What other people see in place of a deleted user's name. */
export const DELETED_NAME = 'Deleted account';

/** The same for a dependant or a practice record. */
export const ERASED_NAME = 'Erased patient';

export const deletionInput = passwordChange.pick({currentPassword: true});

export const erasureEndpoints = {
  deleteAccount: {
    method: 'POST',
    path: '/me/deletion',
    summary:
      'Delete the account for good. It takes the password, unless the session has just begun with a sign-in link.',
    access: APP_ROLES,
    body: deletionInput,
    status: 204,
  },
} as const satisfies Record<string, Endpoint>;
