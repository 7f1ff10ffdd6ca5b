import { getDefaultStore } from 'jotai';

/** Reads and writes atoms outside React. */
export const store = getDefaultStore();
