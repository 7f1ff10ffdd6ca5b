/**
 * `owner` is the player whom a rule's `prepareInput` gives the resource. `manager` and
 * `receptionist` work at the rule's club, and `otherManager` at another. `phoneless` has signed in
 * only through Telegram.
 */
export const VERIFIED = [
  'owner',
  'otherPlayer',
  'manager',
  'receptionist',
  'otherManager',
  'admin',
];
export const SIGNED_IN = [...VERIFIED, 'phoneless'];
export const EVERYONE = [...SIGNED_IN, 'anonymous', 'suspended'];
export const CLUB_STAFF = ['manager', 'admin'];
export const FRONT_DESK = [...CLUB_STAFF, 'receptionist'];
export const ADMIN = ['admin'];
export const OWNER = ['owner'];
