import { atom } from 'jotai';
import { useEffect } from 'react';
import { store } from './store';

/** Increments after a form has rendered a refusal. */
export const formRefusalCountAtom = atom(0);

/** Makes each `FormScrollView` show its first invalid field whenever `refusal` gets a new truthy value. */
export function useScrollToError(refusal: unknown): void {
  useEffect(() => {
    if (refusal) store.set(formRefusalCountAtom, (count) => count + 1);
  }, [refusal]);
}
