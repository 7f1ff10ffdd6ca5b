import { AMENITIES } from '@padel/core/domain/clubPage.ts';
import type { Sport } from '@padel/core/enums.ts';
import type { Context } from '../../src/context.ts';
import { storePhoto } from '../../src/features/photos/photoStore.ts';
import { type ClubOptions, insertClub } from '../fixtures.ts';
import { drawCourtIllustration } from './illustrations.ts';

type DemoClub = {
  name: string;
  address: string;
  position: [latitude: number, longitude: number];
  hours: [openingHour: number, closingHour: number];
  ratesGel: [daytime: number, evening: number];
  /** One letter per court: `p` for padel and `t` for tennis, in upper case if it is indoor. */
  courts: string;
};

const EVENING_START_MINUTE = 1020;
const PHOTOS_PER_CLUB = 3;

// The clubs and their addresses are fictional.
const REFERENCE_CLUB: DemoClub = {
  name: 'Blue Ridge Padel',
  address: '12 Ridge Road, Vake',
  position: [41.7089, 44.7602],
  hours: [8, 26],
  ratesGel: [50, 70],
  courts: 'PPpp',
};
const EMPTY_CLUB: DemoClub = {
  name: 'Quiet Garden Courts',
  address: '5 Garden Lane, Sololaki',
  position: [41.6895, 44.7975],
  hours: [9, 22],
  ratesGel: [40, 60],
  courts: 'pp',
};
const EXTERNAL_CLUB: DemoClub = {
  name: 'Old Town Racket Club',
  address: '3 Fortress Rise, Avlabari',
  position: [41.6925, 44.8168],
  hours: [9, 23],
  ratesGel: [40, 50],
  courts: 'ppt',
};
const BUSY_CLUBS: DemoClub[] = [
  {
    name: 'Riverside Rackets',
    address: '48 Left Embankment, Didube',
    position: [41.7355, 44.7812],
    hours: [8, 25],
    ratesGel: [60, 80],
    courts: 'PPPPPP',
  },
  {
    name: 'Hilltop Club',
    address: '7 Funicular Way, Mtatsminda',
    position: [41.6942, 44.7801],
    hours: [9, 25],
    ratesGel: [40, 55],
    courts: 'pptt',
  },
  {
    name: 'Lakeside Padel Park',
    address: '2 Shore Path, Lisi',
    position: [41.7441, 44.7389],
    hours: [8, 26],
    ratesGel: [45, 65],
    courts: 'pppppppp',
  },
  {
    name: 'Glass House Arena',
    address: '91 Campus Street, Saburtalo',
    position: [41.7247, 44.7421],
    hours: [7, 24],
    ratesGel: [60, 80],
    courts: 'PPP',
  },
  {
    name: 'Depot Padel',
    address: '16 Railway Street, Chugureti',
    position: [41.7141, 44.8012],
    hours: [10, 26],
    ratesGel: [40, 60],
    courts: 'PPp',
  },
  {
    name: 'Vineyard Tennis Centre',
    address: '30 Vineyard Avenue, Dighomi',
    position: [41.7812, 44.7654],
    hours: [7, 22],
    ratesGel: [30, 45],
    courts: 'TTttt',
  },
  {
    name: 'Sunset Roof Padel',
    address: '8 Market Square, Isani',
    position: [41.6868, 44.8395],
    hours: [9, 25],
    ratesGel: [35, 50],
    courts: 'p',
  },
  {
    name: 'North Gate Sports',
    address: '120 Northern Highway, Gldani',
    position: [41.7935, 44.8152],
    hours: [8, 23],
    ratesGel: [30, 45],
    courts: 'ppTt',
  },
  {
    name: 'Clay Yard',
    address: '21 Poplar Street, Ortachala',
    position: [41.6779, 44.8271],
    hours: [8, 22],
    ratesGel: [35, 45],
    courts: 'ttt',
  },
];

async function insertDemoClub(
  context: Context,
  club: DemoClub,
  clubIndex: number,
  overrides: ClubOptions = {},
) {
  const { name, address, position, hours, ratesGel } = club;
  const [start, end] = [hours[0] * 60, hours[1] * 60];
  const courts = club.courts.split('').map((letter) => {
    const sport: Sport = /p/i.test(letter) ? 'padel' : 'tennis';
    return { sport, isIndoor: /[PT]/.test(letter) };
  });
  const photoIds = await Promise.all(
    Array.from({ length: PHOTOS_PER_CLUB }, async (_, photoIndex) =>
      storePhoto(
        context,
        await drawCourtIllustration({
          clubIndex,
          photoIndex,
          hasGlassWalls: courts[0]?.sport === 'padel',
        }),
      ),
    ),
  );
  return insertClub(context, {
    name,
    address,
    latitude: position[0],
    longitude: position[1],
    phone: `+9955550002${String(clubIndex).padStart(2, '0')}`,
    photoIds,
    amenities: AMENITIES.filter((_, index) => (index + clubIndex) % 4 !== 3),
    courts,
    dailyHours: [{ start, end }],
    priceRules: [
      { start, end: EVENING_START_MINUTE, hourlyRateTetri: ratesGel[0] * 100 },
      { start: EVENING_START_MINUTE, end, hourlyRateTetri: ratesGel[1] * 100 },
    ],
    ...overrides,
  });
}

export async function seedClubs(context: Context) {
  // Batumi: an active city with no clubs.
  await context.db
    .updateTable('cities')
    .set({ isActive: true })
    .where('sortIndex', '=', 1)
    .execute();
  const referenceClub = await insertDemoClub(context, REFERENCE_CLUB, 0);
  const busyClubs = await Promise.all(
    BUSY_CLUBS.map((club, index) => insertDemoClub(context, club, index + 1)),
  );
  await insertDemoClub(context, EMPTY_CLUB, BUSY_CLUBS.length + 1);
  await insertDemoClub(context, EXTERNAL_CLUB, BUSY_CLUBS.length + 2, {
    kind: 'external',
    websiteUrl: 'https://old-town-rackets.example',
  });
  return { referenceClub, busyClubs };
}
