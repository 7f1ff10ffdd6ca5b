import { atom } from 'jotai';

/** This app's page in its store. It is set once the server has refused this build as too old. */
export const requiredUpdateUrlAtom = atom<string | undefined>(undefined);
