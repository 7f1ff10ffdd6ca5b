const CLUB_PERMISSIONS = [
  /** Bookings and court blocks. */
  'useCalendar',
  /** Finding customers, and editing a name, number or note. */
  'serveCustomers',
  'takePayments',
  /** Bans, trust, merges, and the number of a record that has payments. */
  'manageCustomers',
  /** Waivers and write-offs. */
  'waiveCharges',
  /** Corrections of a balance, and cancelling a purchase. */
  'correctCredit',
  /** Reading closed shifts, and reversing their entries. */
  'reviewShifts',
  'viewReports',
  /** Import and export. */
  'transferData',
  'editSettings',
  /** Staff and coaches. */
  'manageTeam',
] as const;
export type ClubPermission = (typeof CLUB_PERMISSIONS)[number];

export const CLUB_ROLES = ['receptionist', 'manager'] as const;
export type ClubRole = (typeof CLUB_ROLES)[number];

const PERMISSIONS_BY_ROLE: Record<ClubRole, readonly ClubPermission[]> = {
  manager: CLUB_PERMISSIONS,
  receptionist: ['useCalendar', 'serveCustomers', 'takePayments'],
};

export function isClubPermission(name: string): name is ClubPermission {
  return CLUB_PERMISSIONS.some((permission) => permission === name);
}

/** An administrator has every permission at every club. */
export function hasClubPermission(
  { clubRole, isAdmin }: { clubRole: ClubRole | null; isAdmin: boolean },
  permission: ClubPermission,
): boolean {
  return isAdmin || (clubRole !== null && PERMISSIONS_BY_ROLE[clubRole].includes(permission));
}
