import type { ErrorTable, RouteTable } from './route.ts';

export const privacyRoutes = {} as const satisfies RouteTable;

export const privacyErrors = {} as const satisfies ErrorTable;
