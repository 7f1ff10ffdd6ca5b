import type { ErrorTable, RouteTable } from './route.ts';

export const matchRoutes = {} as const satisfies RouteTable;

export const matchErrors = {} as const satisfies ErrorTable;
