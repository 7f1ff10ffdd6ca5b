import type { NavigatorScreenParams } from '@react-navigation/native';
import { type AuthParams, authScreens } from '../features/auth/screens';
import { type BookingParams, bookingScreens } from '../features/bookings/screens';
import {
  type CourtParams,
  courtScreens,
  type CourtTabParams,
  courtTabs,
} from '../features/courts/screens';
import { type NotificationParams, notificationScreens } from '../features/notifications/screens';
import { type PaymentParams, paymentScreens } from '../features/payments/screens';
import {
  type ProfileParams,
  profileScreens,
  type ProfileTabParams,
  profileTabs,
} from '../features/profiles/screens';
import type { ScreenDefinition, TabDefinition } from './screenDefinition';

type TabParams = CourtTabParams & ProfileTabParams;

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AuthParams &
  CourtParams &
  BookingParams &
  PaymentParams &
  NotificationParams &
  ProfileParams;

// oxlint-disable typescript/no-explicit-any -- Each feature's table checks its components' props.
export const tabs: Readonly<Record<string, TabDefinition<any>>> = { ...courtTabs, ...profileTabs };

export const screens: Readonly<Record<string, ScreenDefinition<any>>> = {
  ...authScreens,
  ...courtScreens,
  ...bookingScreens,
  ...paymentScreens,
  ...notificationScreens,
  ...profileScreens,
};
