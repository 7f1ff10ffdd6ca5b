import Constants from 'expo-constants';

/** A release build sets `EXPO_PUBLIC_SERVER_URL`. Otherwise the API is where the bundle came from. */
export const SERVER_ORIGIN: string =
  process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${Constants.expoConfig?.hostUri}`;
