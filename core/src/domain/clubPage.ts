export const AMENITIES = [
  'parking',
  'changingRooms',
  'showers',
  'lockers',
  'cafe',
  'shop',
  'wifi',
  'lighting',
  'heating',
  'playground',
  'stepFreeAccess',
] as const;
export type Amenity = (typeof AMENITIES)[number];
