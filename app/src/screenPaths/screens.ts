import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Trophy from 'lucide-react-native/icons/trophy';
import UsersRound from 'lucide-react-native/icons/users-round';

type ScreenDefinition = Readonly<{
  /** Each `:name` segment is a required param. Together they identify the screen's subject. */
  path: string;
  /** Other paths that open the screen, for links that are already in use. */
  pathAliases?: readonly string[];
  /** A `user` screen shows sign-in and onboarding first, under its own URL. */
  access: 'public' | 'user';
  /** The names of the optional params, which are in the URL's query. */
  query?: readonly string[];
  requiredQuery?: readonly string[];
  /** Hides the app's sidebar on a wide window, for a console or the scoreboard. */
  isFullWindow?: boolean;
  /** The path of the screen's tab, if `path` does not begin with it. */
  tabPath?: string;
  /** Makes the screen a tab. Tabs appear in the order of the table. */
  tab?: Readonly<{ icon: LucideIcon; labelKey: ParseKeys }>;
}>;

const SLOT_FILTER_QUERY = ['date', 'from', 'to', 'duration', 'indoor'] as const;

const SCREEN_TABLE = {
  Courts: {
    path: '',
    access: 'public',
    query: [...SLOT_FILTER_QUERY, 'sort', 'view'],
    tab: { icon: LayoutGrid, labelKey: 'courts.title' },
  },
  Club: { path: 'clubs/:clubId', access: 'public', query: [...SLOT_FILTER_QUERY, 'section'] },
  ClubSlug: { path: 'c/:slug', access: 'public', query: [...SLOT_FILTER_QUERY, 'section'] },
  ConfirmBooking: {
    path: 'book/:courtId',
    access: 'user',
    requiredQuery: ['startsAt'],
    query: ['duration'],
  },
  Booking: { path: 'bookings/:bookingId', access: 'user' },
  MoveBooking: { path: 'bookings/:bookingId/move', access: 'user' },
  Agenda: { path: 'agenda', pathAliases: ['bookings'], access: 'user', query: ['period'] },
  PaymentReturn: { path: 'payment-return/:purpose/:subjectId', access: 'public' },
  NewSlotAlert: {
    path: 'slot-alerts/new',
    access: 'user',
    query: [...SLOT_FILTER_QUERY, 'clubId', 'cityId', 'sport'],
  },
  SlotAlerts: { path: 'slot-alerts', access: 'user' },

  Matches: {
    path: 'matches',
    access: 'user',
    query: ['view', 'date', 'level', 'type', 'seats'],
    tab: { icon: UsersRound, labelKey: 'matches.title' },
  },
  CreateMatch: { path: 'matches/new', access: 'user', query: ['bookingId', 'inviteeId'] },
  Match: { path: 'matches/:matchId', access: 'user', query: ['sheet'] },

  Tournaments: {
    path: 'tournaments',
    access: 'user',
    query: ['period'],
    tab: { icon: Trophy, labelKey: 'tournaments.title' },
  },
  /** `repeat` is the id of the tournament whose settings prefill the form. */
  CreateTournament: { path: 'tournaments/new', access: 'user', query: ['repeat'] },
  /** `team` is the id of the team whose open seat a shared link offers. */
  Tournament: { path: 'tournaments/:tournamentId', access: 'user', query: ['section', 'team'] },
  EditTournament: { path: 'tournaments/:tournamentId/edit', access: 'user' },
  Scoreboard: {
    path: 'tournaments/:tournamentId/scoreboard',
    access: 'public',
    isFullWindow: true,
  },
  ScoreboardCode: { path: 'tv/:code', access: 'public', isFullWindow: true },

  Coaches: {
    path: 'coaches',
    access: 'user',
    query: ['clubId', 'sort'],
    tab: { icon: GraduationCap, labelKey: 'coaches.title' },
  },
  Coach: { path: 'coaches/:coachId', access: 'user', query: ['lessonTypeId', 'date'] },
  ConfirmLesson: {
    path: 'coaches/:coachId/book',
    access: 'user',
    requiredQuery: ['lessonTypeId', 'clubId', 'date', 'startsAt'],
    query: ['extraStudents'],
  },
  Lesson: { path: 'lessons/:lessonId', tabPath: 'coaches', access: 'user' },
  Classes: {
    path: 'classes',
    tabPath: 'coaches',
    access: 'user',
    query: ['period', 'clubId', 'coachId'],
  },
  Class: { path: 'classes/:classId', tabPath: 'coaches', access: 'user' },
  Enrollment: { path: 'enrollments/:enrollmentId', tabPath: 'coaches', access: 'user' },
  CreateClass: { path: 'coach/classes/new', access: 'user' },
  TaughtEnrollment: { path: 'coach/enrollments/:enrollmentId', access: 'user' },
  CoachApplication: { path: 'coach/application', access: 'user' },
  TaughtLesson: { path: 'coach/lessons/:lessonId', access: 'user' },

  Profile: {
    path: 'profile',
    access: 'user',
    tab: { icon: CircleUserRound, labelKey: 'profile.title' },
  },
  SignIn: { path: 'sign-in', access: 'user' },
  Questionnaire: { path: 'questionnaire/:sport', access: 'user' },
  Player: { path: 'players/:userId', access: 'user', query: ['sport'] },
  RatingHistory: { path: 'players/:userId/rating-history', access: 'user', query: ['sport'] },
  CityRanking: { path: 'cities/:cityId/ranking', access: 'user', query: ['sport', 'origin'] },
  Inbox: { path: 'notifications', access: 'user' },
  Settings: { path: 'settings', access: 'user' },
  EditProfile: { path: 'settings/profile', access: 'user' },
  NotificationSettings: { path: 'settings/notifications', access: 'user' },
  BlockedPlayers: { path: 'settings/blocked-players', access: 'user' },
  ClubApplication: { path: 'club-application', access: 'user' },
  ClubInvitations: { path: 'club-invitations', access: 'user' },

  Terms: { path: 'terms', access: 'public' },
  PrivacyPolicy: { path: 'privacy', access: 'public' },
  DeleteAccount: { path: 'delete-account', access: 'public' },
  UnknownPath: { path: '*', access: 'public' },

  ClubConsole: {
    path: 'clubs/:clubId/console',
    access: 'user',
    query: [
      'section',
      'date',
      'bookingId',
      'customerId',
      'customerFilter',
      'newBookingCustomerId',
      'orderId',
    ],
    isFullWindow: true,
  },
  CoachConsole: { path: 'coach', access: 'user', query: ['section'], isFullWindow: true },
  Admin: { path: 'admin', access: 'user', query: ['section'], isFullWindow: true },
} as const satisfies Record<string, ScreenDefinition>;

export type ScreenTable = typeof SCREEN_TABLE;
export type ScreenName = keyof ScreenTable;
export type TabName = {
  [Name in ScreenName]: ScreenTable[Name] extends { tab: object } ? Name : never;
}[ScreenName];
export type NamedScreen = ScreenDefinition & Readonly<{ name: ScreenName }>;

export const SCREENS: readonly NamedScreen[] = Object.entries(SCREEN_TABLE).map(
  ([name, definition]) => ({ ...definition, name: name as ScreenName }),
);
export const TAB_SCREENS = SCREENS.flatMap(({ tab, ...screen }) =>
  tab ? { ...screen, ...tab } : [],
);
export const STACK_SCREENS = SCREENS.filter(({ tab }) => !tab);

/** Returns the tab that a screen belongs to, or else the first. */
export function getParentTab(routeName: string | undefined) {
  const screen = findScreen(routeName);
  const tabPath = screen?.tabPath ?? screen?.path.split('/')[0];
  const name = (TAB_SCREENS.find(({ path }) => path === tabPath)?.name ?? 'Courts') as TabName;
  return { ...SCREEN_TABLE[name].tab, name };
}

export function findScreen(routeName: string | undefined): NamedScreen | undefined {
  return SCREENS.find(({ name }) => name === routeName);
}
