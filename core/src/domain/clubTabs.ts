import type { DayGrid } from '../contract/availability.ts';
import type { ClubDetails } from '../contract/clubs.ts';
import { parseEnum, type Sport, SPORTS } from '../enums.ts';

/** Every club has these. Only a managed one has `book`. */
const PAGE_SECTIONS = ['events', 'info'] as const;
export type PageSection = (typeof PAGE_SECTIONS)[number];

export type ClubTab = Readonly<{
  section: PageSection | 'book';
  sport: Sport;
  hasBothSports: boolean;
}>;

/** A club with both sports has one booking tab for each, so `sectionName` can also be a sport. */
export function resolveClubTab(
  club: ClubDetails,
  sectionName: string | undefined,
  defaultSport: Sport,
): ClubTab {
  return {
    section: parseEnum(PAGE_SECTIONS, sectionName) ?? (club.kind === 'managed' ? 'book' : 'info'),
    sport: parseEnum(SPORTS, sectionName) ?? defaultSport,
    hasBothSports: new Set(club.courts.map(({ sport }) => sport)).size > 1,
  };
}

export function filterGridByTab(grid: DayGrid, tab: ClubTab): DayGrid {
  return {
    ...grid,
    courts: grid.courts.filter(({ sport }) => !tab.hasBothSports || sport === tab.sport),
  };
}
