// The screens in `tabScreenChunk`, each exported under its name in `screenPaths/screens.ts`.
export { CoachesScreen as Coaches } from '../features/coaches/CoachesScreen';
export { MatchesScreen as Matches } from '../features/matches/MatchesScreen';
export { ProfileScreen as Profile } from '../features/profiles/ProfileScreen';
export { TournamentsScreen as Tournaments } from '../features/tournaments/TournamentsScreen';
