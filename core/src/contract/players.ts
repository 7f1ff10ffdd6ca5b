import type { ErrorTable, RouteTable } from './route.ts';

export const playerRoutes = {} as const satisfies RouteTable;

export const playerErrors = {} as const satisfies ErrorTable;
