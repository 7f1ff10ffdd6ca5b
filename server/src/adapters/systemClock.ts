import type { Clock } from '../ports.ts';

export const systemClock: Clock = { getTime: () => new Date() };
