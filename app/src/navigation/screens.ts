import type { NavigatorScreenParams } from '@react-navigation/native';
import { type AuthParams, authScreens } from '../features/auth/screens';
import { type BookingParams, bookingScreens } from '../features/bookings/screens';
import { type ClubSettingsParams, clubSettingsScreens } from '../features/clubSettings/screens';
import {
  type CoachParams,
  coachScreens,
  type CoachTabParams,
  coachTabs,
} from '../features/coaches/screens';
import { type ConsoleParams, consoleScreens } from '../features/consoles/screens';
import {
  type CourtParams,
  courtScreens,
  type CourtTabParams,
  courtTabs,
} from '../features/courts/screens';
import { type LegalParams, legalScreens } from '../features/legal/screens';
import {
  type MatchParams,
  matchScreens,
  type MatchTabParams,
  matchTabs,
} from '../features/matches/screens';
import { type NotificationParams, notificationScreens } from '../features/notifications/screens';
import { type PaymentParams, paymentScreens } from '../features/payments/screens';
import { type PlayerParams, playerScreens } from '../features/players/screens';
import { type PrivacyParams, privacyScreens } from '../features/privacy/screens';
import {
  type ProfileParams,
  profileScreens,
  type ProfileTabParams,
  profileTabs,
} from '../features/profiles/screens';
import { type SlotAlertParams, slotAlertScreens } from '../features/slotAlerts/screens';
import {
  type TournamentParams,
  tournamentScreens,
  type TournamentTabParams,
  tournamentTabs,
} from '../features/tournaments/screens';
import type { ScreenDefinition, TabDefinition } from './screenDefinition';

type TabParams = CourtTabParams &
  MatchTabParams &
  TournamentTabParams &
  CoachTabParams &
  ProfileTabParams;

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AuthParams &
  CourtParams &
  BookingParams &
  PaymentParams &
  NotificationParams &
  MatchParams &
  TournamentParams &
  CoachParams &
  SlotAlertParams &
  PlayerParams &
  ClubSettingsParams &
  PrivacyParams &
  LegalParams &
  ConsoleParams &
  ProfileParams;

// oxlint-disable typescript/no-explicit-any -- Each feature's table checks its components' props.
export const tabs: Readonly<Record<string, TabDefinition<any>>> = {
  ...courtTabs,
  ...matchTabs,
  ...tournamentTabs,
  ...coachTabs,
  ...profileTabs,
};

export const screens: Readonly<Record<string, ScreenDefinition<any>>> = {
  ...authScreens,
  ...courtScreens,
  ...bookingScreens,
  ...paymentScreens,
  ...notificationScreens,
  ...matchScreens,
  ...tournamentScreens,
  ...coachScreens,
  ...slotAlertScreens,
  ...playerScreens,
  ...clubSettingsScreens,
  ...privacyScreens,
  ...legalScreens,
  ...consoleScreens,
  ...profileScreens,
};
