import type { AdminSection } from '../consoles/screens';

export const matchAdminSections: readonly AdminSection[] = [];
