import type { ClubSection } from '../consoles/screens';

export const calendarSections: readonly ClubSection[] = [];
