/**
 * `owner` is the player whom a rule's `prepareInput` gives the resource. `manager` manages the
 * rule's club and `otherManager` another. `phoneless` has signed in only through Telegram.
 */
export const VERIFIED = ['owner', 'stranger', 'manager', 'otherManager', 'admin'];
export const SIGNED_IN = [...VERIFIED, 'phoneless'];
export const EVERYONE = [...SIGNED_IN, 'anonymous', 'suspended'];
export const CLUB_STAFF = ['manager', 'admin'];
export const ADMIN = ['admin'];
export const OWNER = ['owner'];
