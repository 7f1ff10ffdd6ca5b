import Constants from 'expo-constants';

/** The `version` of app.json in this build. */
export const APP_VERSION: string | undefined = Constants.expoConfig?.version;
