import type { AdminSection } from '../consoles/screens';

export const adminSections: readonly AdminSection[] = [];
