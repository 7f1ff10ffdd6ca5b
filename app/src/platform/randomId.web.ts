import type * as Native from './randomId';

/** `crypto.randomUUID` exists only in a secure context, which excludes HTTP on a local network. */
export const createRandomId: typeof Native.createRandomId = () =>
  Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  )
    .join('')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
