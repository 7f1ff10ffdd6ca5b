import type { ClubSection } from '../consoles/screens';

export const dataSections: readonly ClubSection[] = [];
