import type { ClubRole } from '@padel/core/domain/clubRoles.ts';
import type { Generated } from 'kysely';

export type ClubSettingsTables = {
  clubInvitations: {
    id: Generated<string>;
    clubId: string;
    /** The number that the inviter typed, in E.164. It may have no account. */
    phone: string;
    role: ClubRole;
    inviterId: string;
    /** The club still sees a declined invitation as open, since an answer reveals an account. */
    isDeclined: Generated<boolean>;
    expiresAt: Date;
  };
};
