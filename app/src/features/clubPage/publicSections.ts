// The parts of a club's page that download when their tab opens.
export { ClubEvents } from './ClubEvents';
export { ClubFacilities } from './ClubFacilities';
