import type { ErrorTable, RouteTable } from './route.ts';

export const clubDataRoutes = {} as const satisfies RouteTable;

export const clubDataErrors = {} as const satisfies ErrorTable;
