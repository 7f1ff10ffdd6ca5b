import type { AdminSection } from '../consoles/screens';

export const moderationSections: readonly AdminSection[] = [];
