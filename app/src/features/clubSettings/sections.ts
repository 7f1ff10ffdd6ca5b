import type { ClubSection } from '../consoles/screens';

export const settingsSections: readonly ClubSection[] = [];
