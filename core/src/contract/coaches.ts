import type { ErrorTable, RouteTable } from './route.ts';

export const coachRoutes = {} as const satisfies RouteTable;

export const coachErrors = {} as const satisfies ErrorTable;
