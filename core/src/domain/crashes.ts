import { parseEnum } from '../enums.ts';

export const CRASH_ERROR_NAMES = [
  'Error',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
] as const;

export const MAX_CRASH_FRAMES = 5;

/** `<bundle file>:<line>:<column>` */
export const CRASH_FRAME_PATTERN = /^[\w.-]{1,80}\.(?:js|bundle|jsbundle):\d{1,8}:\d{1,8}$/;

/** Returns the type of `error` and its code positions, with no message, directory or query string. */
export function describeCrash(error: unknown) {
  const { name, message = '', stack = '' }: Partial<Error> = error instanceof Error ? error : {};
  const frames = stack
    .replace(`: ${message}`, '')
    .split('\n')
    .map((line) => line.replace(/\?.*(?=:\d+:\d+\)?$)|\)$/g, '').replace(/.*[/ (@]/, ''))
    .filter((frame) => CRASH_FRAME_PATTERN.test(frame));
  return {
    errorName: parseEnum(CRASH_ERROR_NAMES, name) ?? 'Error',
    frames: frames.slice(0, MAX_CRASH_FRAMES),
  };
}
