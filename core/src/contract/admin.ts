import type { ErrorTable, RouteTable } from './route.ts';

export const adminRoutes = {} as const satisfies RouteTable;

export const adminErrors = {} as const satisfies ErrorTable;
