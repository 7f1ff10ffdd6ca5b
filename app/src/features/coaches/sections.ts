import type { AdminSection, ClubSection } from '../consoles/screens';

export const coachClubSections: readonly ClubSection[] = [];

export const coachAdminSections: readonly AdminSection[] = [];
