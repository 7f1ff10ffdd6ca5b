import type { ErrorTable, RouteTable } from './route.ts';

export const tournamentRoutes = {} as const satisfies RouteTable;

export const tournamentErrors = {} as const satisfies ErrorTable;
