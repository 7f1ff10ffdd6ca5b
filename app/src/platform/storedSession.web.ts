import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as Native from './storedSession';

const STORAGE_KEY = 'session';

export const readStoredSession: typeof Native.readStoredSession = () =>
  AsyncStorage.getItem(STORAGE_KEY);

export const writeStoredSession: typeof Native.writeStoredSession = (json) =>
  json ? AsyncStorage.setItem(STORAGE_KEY, json) : AsyncStorage.removeItem(STORAGE_KEY);
